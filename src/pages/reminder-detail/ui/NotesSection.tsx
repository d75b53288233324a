import {useMemo} from 'react';
import {Linking, StyleSheet, Text} from 'react-native';
import {logError} from '../../../shared/lib';
import {strings} from '../../../shared/locale';
import {AppText, SectionHeading, useMessages} from '../../../shared/ui';
import {splitNotes} from '../model/splitNotes';

export function NotesSection({notes}: {notes: string}) {
  const {showError} = useMessages();
  const segments = useMemo(() => splitNotes(notes), [notes]);

  function openLink(url: string) {
    Linking.openURL(url).catch(error => {
      logError('Linking.openURL', error);
      showError(strings.detail.linkFailed);
    });
  }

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
