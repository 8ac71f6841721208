import { StackActions, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

/** Returns to the previous stack screen, or to the stack's first screen if a link opened this one directly. */
export function useGoBack(): () => void {
  const navigation = useNavigation();
  return useCallback(() => {
    const [firstRouteName] = navigation.getState()?.routeNames ?? [];
    if (navigation.canGoBack()) navigation.goBack();
    else if (firstRouteName) navigation.dispatch(StackActions.replace(firstRouteName));
  }, [navigation]);
}
