import { Text } from 'react-native';

import { FontFamily } from '../constants/theme';
import useColors from '../hooks/useColors';
import { splitByMatches } from '../utils/searchText';
import AppText from './AppText';

/** Text with the terms of the search `query` marked. */
export default function HighlightedText({ text, query, ...props }) {
  const colors = useColors();
  if (!query) return <AppText {...props}>{text}</AppText>;

  const matchStyle = {
    backgroundColor: colors.warningTint,
    color: colors.text,
    fontFamily: FontFamily.bold,
  };
  return (
    <AppText {...props}>
      {splitByMatches(text, query).map((segment, index) => (
        <Text key={index} style={segment.isMatch && matchStyle}>
          {segment.text}
        </Text>
      ))}
    </AppText>
  );
}
