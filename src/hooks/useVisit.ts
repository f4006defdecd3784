import { useNavigation } from '@react-navigation/native';
import type { StackNavigationProp } from '@react-navigation/stack';
import type { Routes, Visit } from '../types/navigation';

/** Opens a Reader above this screen, which is therefore unchanged on return. */
export function useVisit(documentId: string) {
  const navigation = useNavigation<StackNavigationProp<Routes>>();
  return (visit: Visit) => navigation.navigate('Reader', { documentId, visit });
}
