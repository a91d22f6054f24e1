import {CommonActions} from '@react-navigation/native';

/**
 * Shows the tab `routeName`. The panel stays mounted at the bottom of the stack, so it keeps its
 * page and scroll position, and the system's back action returns to it.
 */
export const openTab = (navigation, routeName) =>
  navigation.dispatch(state => {
    const [panelRoute] = state.routes;
    const tabRoute = state.routes.find(route => route.name === routeName) ?? {
      name: routeName,
    };
    const routes = [...new Set([panelRoute, tabRoute])];
    return CommonActions.reset({...state, routes, index: routes.length - 1});
  });
