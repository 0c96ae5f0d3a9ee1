import { Platform, StyleSheet } from 'react-native';

import { Radius, Size, Spacing } from '../../constants/theme';
import {
  buildCallUrl,
  buildDirectionsUrl,
  buildEmailUrl,
  buildSmsUrl,
} from '../../domain/contactLinks';
import useColors from '../../hooks/useColors';
import useOpenLink from '../../hooks/useOpenLink';
import AppText from '../AppText';
import Icon from '../Icon';
import Row from '../Row';
import Touchable from '../Touchable';

export default function ContactButtons({ customer }) {
  const colors = useColors();
  const openLink = useOpenLink();
  const contacts = [
    { title: 'Call', icon: 'call', url: buildCallUrl(customer) },
    { title: 'SMS', icon: 'chatbubble', url: buildSmsUrl(customer) },
    { title: 'E-mail', icon: 'mail', url: buildEmailUrl(customer) },
    { title: 'Directions', icon: 'navigate', url: buildDirectionsUrl(customer, Platform.OS) },
  ];
  return (
    <Row>
      {contacts.map(({ title, icon, url }) => {
        const tone = url ? 'primary' : 'neutral';
        return (
          <Touchable
            key={title}
            label={title}
            disabled={!url}
            onPress={() => openLink(url)}
            style={[styles.button, { backgroundColor: colors[`${tone}Tint`] }]}
          >
            <Icon name={icon} color={tone} />
            <AppText variant="captionStrong" color={tone} numberOfLines={1}>
              {title}
            </AppText>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  button: {
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    minWidth: 48,
    paddingHorizontal: 6,
    minHeight: Size.button,
    paddingVertical: Spacing.sm,
    borderRadius: Radius.control,
  },
});
