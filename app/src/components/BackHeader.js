import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { Spacing } from '../constants/theme';
import AppText from './AppText';
import Column from './Column';
import IconButton from './IconButton';
import Row from './Row';

/** The title row of a pushed screen. `children` are its actions. */
export default function BackHeader({ title, subtitle, children }) {
  const navigation = useNavigation();
  return (
    <Row gap="xs">
      <IconButton
        icon="chevron-back"
        label="Back"
        size={26}
        onPress={navigation.goBack}
        style={styles.back}
      />
      <Column flex>
        {Boolean(title) && (
          <AppText role="heading" variant="subheading" numberOfLines={1}>
            {title}
          </AppText>
        )}
        {Boolean(subtitle) && (
          <AppText variant="caption" color="textSecondary" numberOfLines={2}>
            {subtitle}
          </AppText>
        )}
      </Column>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  back: { marginLeft: -Spacing.lg, marginRight: -Spacing.xs },
});
