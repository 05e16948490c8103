import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

export default function useOpenTodo() {
  const navigation = useNavigation();
  return useCallback((todoId) => navigation.navigate('Editor', { todoId }), [navigation]);
}
