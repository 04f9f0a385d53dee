import { StyleSheet } from 'react-native';

import { fonts } from '../../../theme/tokens';

export const styles = StyleSheet.create({
  code: { fontFamily: fonts.semiBold, letterSpacing: 2 },
});
