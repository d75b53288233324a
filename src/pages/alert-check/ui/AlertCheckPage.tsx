import {useNavigation} from '@react-navigation/native';
import {StyleSheet} from 'react-native';
import {useNotificationStatus} from '../../../features/schedule-alerts';
import {strings} from '../../../shared/locale';
import {spacing} from '../../../shared/theme';
import {
  AppButton,
  Banner,
  ErrorState,
  ScreenContainer,
  ScreenHeader,
  ScrollScreen,
  SectionHeading,
} from '../../../shared/ui';
import {getAlertReadiness, listSystemControls} from '../model/alertReadiness';
import {useAlertCheckActions} from '../model/useAlertCheckActions';
import {NextAlertRow} from './NextAlertRow';
import {SystemControlRow} from './SystemControlRow';

const ICON_BY_READINESS = {ready: 'alertCheck', delayed: 'hourglass', blocked: 'bellOff'} as const;

export function AlertCheckPage() {
  const text = strings.alerts.check;
  const navigation = useNavigation();
  const {data: status, isError, refetch} = useNotificationStatus();
  const {fixSetting, sendTestAlert} = useAlertCheckActions(status);
  const header = <ScreenHeader title={text.title} onBack={() => navigation.goBack()} />;

  if (isError || status === undefined) {
    return (
      <ScreenContainer header={header}>
        {isError && <ErrorState {...text.loadFailed} onRetry={refetch} />}
      </ScreenContainer>
    );
  }

  const readiness = getAlertReadiness(status);
  return (
    <ScrollScreen
      header={header}
      footer={<AppButton icon="bellSmall" label={text.sendTest} onPress={sendTestAlert} />}
    >
      <Banner
        {...text.summary[readiness]}
        icon={ICON_BY_READINESS[readiness]}
        isDanger={readiness === 'blocked'}
        style={styles.summary}
      />
      <SectionHeading title={text.settingsSection} />
      {listSystemControls(status).map(control => (
        <SystemControlRow
          key={control.setting}
          {...control}
          onFix={() => fixSetting(control.setting)}
        />
      ))}
      <SectionHeading title={text.nextSection} />
      <NextAlertRow />
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({summary: {marginTop: spacing.sm}});
