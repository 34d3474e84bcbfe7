import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({ lastBack: { marginVertical: -6 } });
