import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({ content: { paddingTop: 0 } });
