import { zodResolver } from '@hookform/resolvers/zod';
import { useLingui } from '@lingui/react/macro';
import { useMutation } from '@tanstack/react-query';
import Send from 'lucide-react-native/icons/send';
import type { ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { supportFormSchema, type SupportForm } from '../../../core/api/supportEndpoint';
import type { ScreenProps } from '../../../navigation/routes';
import { useServices } from '../../../services/Services';
import {
  Button,
  Card,
  DiscardGuard,
  FormTextField,
  Notice,
  Screen,
  ScreenHeader,
  ScrollPage,
  Text,
  useTranslatedForm,
} from '../../../ui';
import { MessageSent } from './MessageSent';
import { describeFormIssue, SUPPORT_FAILURE_MESSAGES } from './supportMessages';

export function SupportScreen({ navigation }: ScreenProps<'Support'>): ReactNode {
  const { t } = useLingui();
  const { supportClient } = useServices();
  const { control, formState, handleSubmit, setFocus } = useTranslatedForm<SupportForm>({
    defaultValues: { email: '', message: '' },
    resolver: zodResolver(supportFormSchema, { error: (issue) => t(describeFormIssue(issue)) }),
  });
  const {
    data: result,
    isPending,
    mutate,
  } = useMutation({
    mutationFn: (form: SupportForm) => supportClient.sendMessage(form),
    onMutate: () => Keyboard.dismiss(),
  });

  return (
    <Screen>
      <ScreenHeader title={t`Contact support`} onBack={navigation.goBack} />
      {result?.kind === 'sent' ? (
        <MessageSent referenceCode={result.referenceCode} onDone={navigation.goBack} />
      ) : (
        <ScrollPage>
          <Text role="heading" variant="display">{t`How can we help?`}</Text>
          <Card isPadded>
            <FormTextField
              control={control}
              name="email"
              label={t`Email`}
              hint={t`We use it only to reply. If you are a child, ask a parent for theirs.`}
              inputMode="email"
              autoComplete="email"
              autoCapitalize="none"
              autoCorrect={false}
              returnKeyType="next"
              submitBehavior="submit"
              onSubmitEditing={() => setFocus('message')}
            />
            <FormTextField
              control={control}
              name="message"
              label={t`Message`}
              placeholder={t`What did you try, and what happened?`}
              hint={t`We also get the app’s version and whether you use iOS or Android. Your packs are not sent.`}
              multiline
            />
          </Card>
          {result && <Notice tone="error">{t(SUPPORT_FAILURE_MESSAGES[result.kind])}</Notice>}
          <Button
            variant="primary"
            icon={Send}
            isBusy={isPending}
            onPress={handleSubmit((form) => mutate(form))}
          >
            {t`Send`}
          </Button>
        </ScrollPage>
      )}
      <DiscardGuard isActive={formState.isDirty && result?.kind !== 'sent'} />
    </Screen>
  );
}
