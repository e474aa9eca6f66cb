import { splitTextLinks } from '@amberlap/shared';
import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { useDispatch } from 'react-redux';
import { openLink } from '../services/links.js';
import { AppText } from './AppText.jsx';

/** Plain text whose web addresses, email addresses and phone numbers can be tapped. */
export function LinkedText({ text, style }) {
  const dispatch = useDispatch();
  const segments = useMemo(() => splitTextLinks(text), [text]);

  return (
    <AppText selectable style={style}>
      {segments.map((segment, index) =>
        segment.url ? (
          <AppText
            key={index}
            role="link"
            onPress={() => dispatch(openLink(segment.url, segment.text))}
            style={styles.link}
          >
            {segment.text}
          </AppText>
        ) : (
          segment.text
        ),
      )}
    </AppText>
  );
}

const styles = StyleSheet.create({ link: { textDecorationLine: 'underline' } });
