import { zodResolver } from '@hookform/resolvers/zod';
import type { FormerCompany } from '@truckload/core/sync';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { ApiError } from '@/api/api-error';
import { useSession } from '@/stores/session';
import {
  Button,
  Card,
  choose,
  FormScroll,
  Heading,
  IconBadge,
  Inline,
  PageTitle,
  spacing,
  SubmitBar,
  Text,
  useIsShort,
  useSubmit,
} from '@/ui';

import { EndedSessionNotice } from './ended-session-notice';
import { MODES, type ModeName, type SignInValues } from './modes';
import { SignInFields } from './sign-in-fields';

const CARD_WIDTH = 440;

export function SignInScreen(): ReactElement {
  const ended = useSession((state) => state.ended);
  const [modeName, setModeName] = useState<ModeName>('sign-in');
  // On a phone's side, the brand and the help would push the password out of sight.
  const isShort = useIsShort();
  const mode = MODES[modeName];
  const form = useForm({
    resolver: zodResolver(mode.schema),
    defaultValues: { email: ended?.email ?? '', password: '', companyName: '', code: '' },
  });
  // Kept only while this screen is open: the next person at the device has not given that password.
  const [removedFrom, setRemovedFrom] = useState<FormerCompany[]>([]);
  const formerCompanies = removedFrom.length > 0 || !ended ? removedFrom : [ended];
  const submission = useSubmit(form, submit);

  async function submit(values: SignInValues): Promise<void> {
    await mode.submit(values).catch((error: unknown) => {
      setRemovedFrom(error instanceof ApiError ? error.removedFrom : []);
      throw error;
    });
  }

  function switchTo(name: ModeName): void {
    if (submission.isBusy) return;
    // A wrong guess, hidden behind dots, must not become someone's new password.
    form.reset({ ...form.getValues(), password: '' });
    setModeName(name);
  }

  async function explainReset(): Promise<void> {
    const next = await choose({
      title: 'Forgot your password?',
      message:
        "Ask your company's admin for a reset code, which they make in Setup. If you are the admin, ask whoever runs your server.",
      choices: [{ value: 'join', label: 'I have a code' }],
      cancelLabel: 'Close',
    });
    if (next) switchTo(next);
  }

  // The card shrinks to the room that the keyboard leaves: its fields scroll, and its button stays.
  return (
    <SafeAreaView style={styles.screen}>
      <PageTitle title={mode.title} />
      <Card style={[styles.card, isShort && styles.wideCard]}>
        <FormScroll contentContainerStyle={styles.fields}>
          {!isShort && (
            <View style={styles.brand}>
              <IconBadge name="layers" size={44} />
              <View style={styles.brandWords}>
                <Text variant="figure">Truckload</Text>
                <Text variant="secondary">Load planning for trucks and barges</Text>
              </View>
            </View>
          )}
          <View style={styles.sideBySide}>
            {formerCompanies.map((company) => (
              <EndedSessionNotice key={company.companyId} company={company} wasRemoved={company !== ended} />
            ))}
            <View style={[styles.fields, styles.form]}>
              <View style={styles.intro}>
                <Heading level={1} variant="hero">
                  {mode.title}
                </Heading>
                {!isShort && <Text variant="secondary">{mode.help}</Text>}
              </View>
              <SignInFields form={form} mode={modeName} onSubmit={submission.submit} />
              {modeName === 'sign-in' && (
                <Button
                  variant="plain"
                  label="Forgot password?"
                  onPress={explainReset}
                  style={styles.forgot}
                />
              )}
            </View>
          </View>
        </FormScroll>
        <SubmitBar label={mode.action} submission={submission} />
      </Card>
      <Inline style={styles.otherModes}>
        {(Object.keys(MODES) as ModeName[])
          .filter((name) => name !== modeName)
          .map((name) => (
            <Button key={name} variant="plain" label={MODES[name].title} onPress={() => switchTo(name)} />
          ))}
      </Inline>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, alignItems: 'center', justifyContent: 'center', padding: spacing.lg },
  card: { flexShrink: 1, width: '100%', maxWidth: CARD_WIDTH },
  wideCard: { maxWidth: 2 * CARD_WIDTH },
  fields: { gap: spacing.md },
  // Only the wide card has room for the notice beside the form.
  sideBySide: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  form: { flexBasis: 460, flexGrow: 1, flexShrink: 1 },
  brand: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, marginVertical: spacing.sm },
  brandWords: { flex: 1 },
  intro: { gap: spacing.xs },
  forgot: { alignSelf: 'flex-end', marginTop: -spacing.sm, paddingHorizontal: 0 },
  otherModes: { justifyContent: 'center', gap: 0, marginTop: spacing.sm },
});
