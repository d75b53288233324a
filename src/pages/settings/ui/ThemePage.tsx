import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';
import {useSettings} from '../../../entities/settings';
import {strings} from '../../../shared/locale';
import {
  darkPalettes,
  lightPalettes,
  PaletteProvider,
  sizes,
  spacing,
  useAppTheme,
  type DarkPaletteId,
  type LightPaletteId,
  type Palette,
} from '../../../shared/theme';
import {
  ChipGroup,
  ScreenHeader,
  ScrollScreen,
  SectionHeading,
  SpringPressable,
} from '../../../shared/ui';
import {useSaveSettings} from '../model/useSaveSettings';
import {PalettePreview} from './PalettePreview';

const text = strings.settings.theme;
const modeOptions = (['system', 'light', 'dark'] as const).map(value => ({
  value,
  label: text.modes[value],
}));

export function ThemePage() {
  const navigation = useNavigation();
  const settings = useSettings();
  const {isDark} = useAppTheme();
  const saveChanges = useSaveSettings();
  return (
    <ScrollScreen header={<ScreenHeader title={text.title} onBack={() => navigation.goBack()} />}>
      <SectionHeading title={text.modeLabel} />
      <ChipGroup
        label={text.modeLabel}
        options={modeOptions}
        value={settings.theme}
        onChange={theme => saveChanges({theme})}
      />
      <PaletteGroup
        title={text.lightPalettes}
        palettes={lightPalettes}
        selectedId={settings.lightPalette}
        isInUse={!isDark}
        onChange={lightPalette => saveChanges({lightPalette})}
      />
      <PaletteGroup
        title={text.darkPalettes}
        palettes={darkPalettes}
        selectedId={settings.darkPalette}
        isInUse={isDark}
        onChange={darkPalette => saveChanges({darkPalette})}
      />
    </ScrollScreen>
  );
}

interface PaletteGroupProps<Id extends string> {
  title: string;
  palettes: Record<Id, Palette>;
  selectedId: Id;
  isInUse: boolean;
  onChange: (id: Id) => void;
}

function PaletteGroup<Id extends LightPaletteId | DarkPaletteId>({
  title,
  palettes,
  selectedId,
  isInUse,
  onChange,
}: PaletteGroupProps<Id>) {
  const {colors} = useAppTheme();
  return (
    <>
      <SectionHeading title={title} count={isInUse ? text.inUse : undefined} />
      <View role="radiogroup" aria-label={title} style={styles.grid}>
        {(Object.keys(palettes) as Id[]).map(id => (
          <SpringPressable
            key={id}
            role="radio"
            aria-label={text.palettes[id]}
            aria-checked={id === selectedId}
            haptic="selection"
            onPress={() => onChange(id)}
            style={[styles.option, id === selectedId && {borderColor: colors.foreground}]}
          >
            <PaletteProvider palette={palettes[id]}>
              <PalettePreview name={text.palettes[id]} isSelected={id === selectedId} />
            </PaletteProvider>
          </SpringPressable>
        ))}
      </View>
    </>
  );
}

const RING_GAP = 2;

const styles = StyleSheet.create({
  // The selection ring lies in the gutter, so that the previews align with the heading.
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.xs,
    marginHorizontal: -(sizes.border + RING_GAP),
  },
  option: {
    flexGrow: 1,
    flexBasis: '40%',
    padding: RING_GAP,
    borderRadius: sizes.radius + sizes.border + RING_GAP,
    borderWidth: sizes.border,
    borderColor: 'transparent',
  },
});
