import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import type {ServerConfig} from '../../../entities/server-config';
import {SignInFields, useSignInForm} from '../../../features/connect-server';
import {countRemindersToUpload, useSyncEngine} from '../../../features/sync-tasks';
import type {ServerAccount} from '../../../shared/api';
import {strings} from '../../../shared/locale';
import {useServices} from '../../../shared/services';
import {spacing} from '../../../shared/theme';
import {
  AppButton,
  AppText,
  ConfirmDialog,
  InlineError,
  ScreenHeader,
  ScrollScreen,
  useDiscardGuard,
} from '../../../shared/ui';
import {DisconnectRow} from './DisconnectRow';
import {ProjectChoiceScreen, type ProjectChoice} from './ProjectChoiceScreen';

const text = strings.server;

/** `config` is set when the server has refused the stored credentials. */
export function SignInScreen({config}: {config: ServerConfig | null}) {
  const navigation = useNavigation();
  const {database} = useServices();
  const engine = useSyncEngine();
  const {connection} = engine;
  const [projectChoice, setProjectChoice] = useState<ProjectChoice | null>(null);
  const form = useSignInForm({connection, config, onSignedIn: handleSignIn});
  const discardGuard = useDiscardGuard(form.isDirty);

  function connectAccount(account: ServerAccount, defaultProjectId: number) {
    return engine.runWhilePaused(() => connection.connect(account, defaultProjectId));
  }

  async function handleSignIn(account: ServerAccount) {
    if (config && canResumeConnection(config, account)) {
      return connectAccount(account, config.defaultProjectId);
    }
    const client = connection.createTemporaryClient(account);
    setProjectChoice({account, uploadCount: await countRemindersToUpload(database, client)});
  }

  const footer = (
    <>
      {form.errors.form !== undefined && <InlineError message={form.errors.form} />}
      <AppButton
        label={config ? text.signIn : text.connect}
        isBusy={form.isSubmitting}
        onPress={() => form.submit()}
      />
    </>
  );

  return (
    <>
      {projectChoice ? (
        <ProjectChoiceScreen
          {...projectChoice}
          onConfirm={projectId => connectAccount(projectChoice.account, projectId)}
          onBack={() => setProjectChoice(null)}
        />
      ) : (
        <ScrollScreen
          header={<ScreenHeader title={text.title} onBack={() => navigation.goBack()} />}
          footer={footer}
        >
          <AppText variant="secondary" color="textSecondary">
            {config ? text.signInAgainIntro : text.intro}
          </AppText>
          <SignInFields form={form} />
          {config && (
            <View style={styles.disconnect}>
              <DisconnectRow />
            </View>
          )}
        </ScrollScreen>
      )}
      <ConfirmDialog
        isVisible={discardGuard.isPromptVisible}
        title={text.discardSignIn.title}
        message={text.discardSignIn.message}
        cancelLabel={text.discardSignIn.cancel}
        confirmLabel={text.discardSignIn.confirm}
        onConfirm={discardGuard.discardChanges}
        onCancel={discardGuard.keepEditing}
      />
    </>
  );
}

function canResumeConnection(config: ServerConfig, account: ServerAccount): boolean {
  return (
    account.baseUrl === config.baseUrl &&
    account.username === config.username &&
    account.writableProjects.some(project => project.id === config.defaultProjectId)
  );
}

const styles = StyleSheet.create({disconnect: {paddingTop: spacing.gutter}});
