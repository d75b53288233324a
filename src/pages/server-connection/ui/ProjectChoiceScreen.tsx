import {useMutation} from '@tanstack/react-query';
import {useState} from 'react';
import {View} from 'react-native';
import {formatServerAddress} from '../../../entities/server-config';
import type {ServerAccount} from '../../../shared/api';
import {logError} from '../../../shared/lib';
import {strings} from '../../../shared/locale';
import {
  AppButton,
  AppText,
  CheckboxMark,
  InlineError,
  OptionRow,
  ScreenHeader,
  ScrollScreen,
  SectionHeading,
  useBackHandler,
} from '../../../shared/ui';

const text = strings.server;

export interface ProjectChoice {
  account: ServerAccount;
  /** The number of local reminders that the first sync uploads. */
  uploadCount: number;
}

interface ProjectChoiceScreenProps extends ProjectChoice {
  onConfirm: (projectId: number) => Promise<void>;
  onBack: () => void;
}

export function ProjectChoiceScreen({
  account,
  uploadCount,
  onConfirm,
  onBack,
}: ProjectChoiceScreenProps) {
  const [project, setProject] = useState(account.writableProjects[0]);
  const confirmation = useMutation({
    mutationFn: onConfirm,
    onError: error => logError('Connecting a server', error),
  });
  useBackHandler(true, onBack);

  const footer = project && (
    <>
      {uploadCount > 0 && (
        <AppText variant="secondary" numberOfLines={4}>
          {text.uploadNotice(uploadCount, project.title)}
        </AppText>
      )}
      {confirmation.isError && <InlineError message={text.errors.saveFailed} />}
      <AppButton
        label={text.startSync}
        isBusy={confirmation.isPending}
        onPress={() => confirmation.mutate(project.id)}
      />
    </>
  );

  return (
    <ScrollScreen header={<ScreenHeader title={text.title} onBack={onBack} />} footer={footer}>
      <AppText variant="secondary" color="textSecondary">
        {text.projectIntro(formatServerAddress(account.baseUrl))}
      </AppText>
      <SectionHeading title={text.defaultProject} />
      <View role="radiogroup" aria-label={text.defaultProject}>
        {account.writableProjects.map(option => (
          <OptionRow
            key={option.id}
            icon="folder"
            title={option.title}
            role="radio"
            aria-checked={option === project}
            haptic="selection"
            trailing={option === project && <CheckboxMark isChecked />}
            onPress={() => setProject(option)}
          />
        ))}
      </View>
    </ScrollScreen>
  );
}
