import {useEffect, useRef} from 'react';
import {Keyboard, StyleSheet, type TextInput} from 'react-native';
import {formatServerAddress} from '../../../entities/server-config';
import {strings} from '../../../shared/locale';
import {spacing} from '../../../shared/theme';
import {AppText, ChipGroup, ConfirmDialog, SectionHeading, TextField} from '../../../shared/ui';
import type {SignInField} from '../model/signInForm';
import type {SignInForm} from '../model/useSignInForm';
import {SecretField} from './SecretField';

const FIELD_ORDER: SignInField[] = ['address', 'username', 'password', 'twoFactorCode', 'token'];

const AUTH_KIND_OPTIONS = [
  {value: 'password', label: strings.server.password},
  {value: 'token', label: strings.server.token},
] as const;

export function SignInFields({form}: {form: SignInForm}) {
  const {values, errors, failedSubmission} = form;
  const inputs = useRef<Partial<Record<SignInField, TextInput | null>>>({});

  useEffect(() => {
    const invalidField = FIELD_ORDER.find(field => failedSubmission?.[field]);
    if (invalidField) inputs.current[invalidField]?.focus();
    else if (failedSubmission) Keyboard.dismiss();
  }, [failedSubmission]);

  function getFieldProps(field: SignInField, nextField?: SignInField) {
    return {
      ref: (input: TextInput | null) => void (inputs.current[field] = input),
      label: strings.server[field],
      value: values[field],
      error: errors[field],
      autoCapitalize: 'none',
      autoCorrect: false,
      returnKeyType: nextField ? 'next' : 'go',
      submitBehavior: 'submit',
      onChangeText: (text: string) => form.setValue(field, text),
      onSubmitEditing: () => (nextField ? inputs.current[nextField]?.focus() : form.submit()),
    } as const;
  }

  return (
    <>
      <TextField
        {...getFieldProps('address', values.authKind === 'password' ? 'username' : 'token')}
        inputMode="url"
        placeholder={strings.server.addressPlaceholder}
      />
      <SectionHeading title={strings.server.signInWith} style={styles.chipHeading} />
      <ChipGroup
        label={strings.server.signInWith}
        options={AUTH_KIND_OPTIONS}
        value={values.authKind}
        onChange={authKind => form.setValue('authKind', authKind)}
        style={styles.chips}
      />
      {values.authKind === 'password' ? (
        <>
          <TextField {...getFieldProps('username', 'password')} autoComplete="username" />
          <SecretField
            {...getFieldProps('password')}
            autoComplete="current-password"
            showLabel={strings.server.showPassword}
            hideLabel={strings.server.hidePassword}
          />
          {form.isTwoFactorCodeRequired && (
            <TextField
              {...getFieldProps('twoFactorCode')}
              hint={strings.server.errors.twoFactorCodeRequired}
              autoComplete="one-time-code"
              inputMode="numeric"
            />
          )}
        </>
      ) : (
        <>
          <SecretField
            {...getFieldProps('token')}
            autoComplete="off"
            showLabel={strings.server.showToken}
            hideLabel={strings.server.hideToken}
          />
          <AppText variant="metadata" color="textSecondary" style={styles.hint}>
            {strings.server.tokenHint}
          </AppText>
        </>
      )}
      <ConfirmDialog
        isVisible={form.unconfirmedHttpUrl !== null}
        title={strings.server.httpWarning.title}
        message={strings.server.httpWarning.message(
          formatServerAddress(form.unconfirmedHttpUrl ?? ''),
        )}
        confirmLabel={strings.server.httpWarning.confirm}
        onConfirm={() => form.answerHttpWarning(true)}
        onCancel={() => form.answerHttpWarning(false)}
      />
    </>
  );
}

// A chip's touch target is taller than its drawn shape.
const styles = StyleSheet.create({
  chipHeading: {paddingBottom: 0},
  chips: {marginBottom: -spacing.xs},
  hint: {paddingTop: spacing.sm},
});
