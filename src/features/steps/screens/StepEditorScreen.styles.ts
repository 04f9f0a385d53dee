import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  status: { alignItems: 'center' },
});
