import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { showToast } from '../../components/common';

/** Navigates back in an effect, after the render in which `isSaved` has disabled the form's DiscardChangesDialog. */
export function useGoBackAfterSave(isSaved: boolean, message: string): void {
  const navigation = useNavigation();
  useEffect(() => {
    if (!isSaved) return;
    showToast({ tone: 'success', message });
    navigation.goBack();
  }, [isSaved, message, navigation]);
}
