import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

/** Returns a stable callback, so that memoized rows do not render again. */
export function useOpenItem(): (itemCode: string) => void {
  const navigation = useNavigation();
  return useCallback((itemCode) => navigation.navigate('Item', { item: itemCode }), [navigation]);
}
