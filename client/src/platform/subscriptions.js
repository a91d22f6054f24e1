/** Returns one unsubscribe function for several React Native event subscriptions. */
export function combineSubscriptions(subscriptions) {
  return () => subscriptions.forEach(subscription => subscription.remove());
}
