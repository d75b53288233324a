import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';
import {version} from '../../../../package.json';
import {strings} from '../../../shared/locale';
import {spacing} from '../../../shared/theme';
import {
  AppIcon,
  AppText,
  OptionRow,
  ScreenHeader,
  ScrollScreen,
  SectionHeading,
  useOpenLink,
} from '../../../shared/ui';

const text = strings.settings.about;

export function AboutPage() {
  const navigation = useNavigation();
  const openLink = useOpenLink();

  return (
    <ScrollScreen header={<ScreenHeader title={text.title} onBack={() => navigation.goBack()} />}>
      <View style={styles.identity}>
        <AppIcon name="bell" size={64} />
        <View style={styles.name}>
          <AppText variant="detailTitle">{text.appName}</AppText>
          <AppText variant="secondary" color="textSecondary">
            {text.version(version)}
          </AppText>
        </View>
      </View>

      <SectionHeading title={text.privacyTitle} />
      <View style={styles.paragraphs}>
        {text.privacy.map(paragraph => (
          <AppText key={paragraph}>{paragraph}</AppText>
        ))}
      </View>

      <SectionHeading title={text.creditsTitle} />
      {text.credits.map(({name, detail, url}) => (
        <OptionRow
          key={name}
          role="link"
          title={name}
          subtitle={detail}
          trailing={<AppIcon name="externalLink" size={20} />}
          onPress={() => openLink(url)}
        />
      ))}
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  identity: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gutter,
    paddingVertical: spacing.md,
  },
  name: {flex: 1},
  paragraphs: {gap: spacing.md, paddingVertical: spacing.xs},
});
