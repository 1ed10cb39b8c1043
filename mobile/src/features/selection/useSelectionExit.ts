import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect } from 'react';
import { BackHandler } from 'react-native';
import { usePermission } from '../../store/useWorkspace';
import { endSelection, useIsSelecting } from './selectionStore';

/** Ends selection mode on leaving the screen, on Android's back button and on losing edit rights. */
export function useSelectionExit(projectId: string): void {
  const isSelecting = useIsSelecting();
  const canEdit = usePermission('edit_tasks', projectId);

  useFocusEffect(useCallback(() => endSelection, []));

  useEffect(() => {
    if (!canEdit) endSelection();
  }, [canEdit]);

  useEffect(() => {
    if (!isSelecting) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      endSelection();
      return true;
    });
    return () => subscription.remove();
  }, [isSelecting]);
}
