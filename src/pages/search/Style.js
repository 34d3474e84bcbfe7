import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  controls: { gap: 8, paddingBottom: 6 },
});
