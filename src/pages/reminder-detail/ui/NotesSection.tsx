import {useMemo} from 'react';
import {StyleSheet, Text} from 'react-native';
import {strings} from '../../../shared/locale';
import {AppText, SectionHeading, useOpenLink} from '../../../shared/ui';
import {splitNotes} from '../model/splitNotes';

export function NotesSection({notes}: {notes: string}) {
  const openLink = useOpenLink();
  const segments = useMemo(() => splitNotes(notes), [notes]);

  return (
    <>
      <SectionHeading title={strings.detail.notes} />
      <AppText selectable variant="notes">
        {segments.map(({text, url}, index) =>
          url === undefined ? (
            text
          ) : (
            <Text key={index} role="link" style={styles.link} onPress={() => openLink(url)}>
              {text}
            </Text>
          ),
        )}
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({link: {textDecorationLine: 'underline'}});
