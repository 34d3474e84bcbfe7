import { StyleSheet } from 'react-native';
import { GUTTER } from '../../styles/layout';

export const styles = StyleSheet.create({
  banner: { marginHorizontal: GUTTER, marginTop: 10 },
});
