/**
 * Returns the props that let a screen reader operate a view whose touches go to a gesture.
 * VoiceOver reports a double tap as `onAccessibilityTap`, and TalkBack as the `activate` action.
 *
 * @param {Function} onActivate
 * @param {{label: string, onLongPress: Function}} [longPressAction]
 */
export const getActivationProps = (onActivate, longPressAction) => ({
  accessible: true,
  role: 'button',
  accessibilityActions: [
    {name: 'activate'},
    ...(longPressAction
      ? [{name: 'longpress', label: longPressAction.label}]
      : []),
  ],
  onAccessibilityTap: onActivate,
  onAccessibilityAction: ({nativeEvent}) =>
    nativeEvent.actionName === 'longpress'
      ? longPressAction.onLongPress()
      : onActivate(),
});
