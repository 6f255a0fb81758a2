import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

/** Goes back after the render in which a saved form's DiscardGuard has stood down. */
export function useLeaveWhen(isFinished: boolean): void {
  const navigation = useNavigation();
  useEffect(() => {
    if (isFinished) navigation.goBack();
  }, [isFinished, navigation]);
}
