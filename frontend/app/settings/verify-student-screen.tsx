import type { Campus } from '@student-social/contract/campuses';
import type { ReactElement } from 'react';
import { EmailThenCode } from '@/components/accounts/email-then-code';
import { Intro } from '@/components/accounts/intro';
import { Screen, ScrollBody } from '@/components/shell/screen';
import { Button } from '@/components/ui/button';
import { EmptyState, Loaded } from '@/components/ui/states';
import { useAccountActions } from '@/hooks/use-account-actions';
import { useApi } from '@/hooks/use-api';
import { useGoBack } from '@/hooks/use-go';
import { useMe } from '@/hooks/use-me';
import { showToast } from '@/stores/overlays';

function Verification({ campus }: { campus: Campus | undefined }): ReactElement {
  const me = useMe();
  const goBack = useGoBack();
  const { requestStudentCode, confirmStudentEmail } = useAccountActions();

  if (me.verified) {
    return (
      <EmptyState
        icon="shield-checkmark"
        title="You're a verified student"
        message={`You confirmed ${me.studentEmail}. The mark shows on your profile while your campus is at this institution.`}
      >
        <Button label="Done" onPress={goBack} />
      </EmptyState>
    );
  }
  if (!campus?.studentDomains.length) {
    return (
      <EmptyState
        icon="shield-outline"
        title="Not available for your campus yet"
        message="We don't know your institution's student addresses yet. Everything in the app works without the mark."
      />
    );
  }
  return (
    <EmailThenCode
      intro={
        <Intro icon="shield-checkmark-outline" title={`Show that you study at ${campus.institutionShort}`}>
          Confirm your student address to get the “Verified student” mark. Other students never see the address.
        </Intro>
      }
      emailLabel="Student e-mail"
      emailHint={`Ends in ${campus.studentDomains.map((domain) => `@${domain}`).join(' or ')}`}
      submitLabel="Verify"
      requestCode={requestStudentCode}
      onSubmit={async ({ code }, email) => {
        const { verified } = await confirmStudentEmail({ email, code });
        if (verified) return;
        showToast('Address confirmed. The mark shows once your campus is at that institution');
        goBack();
      }}
    />
  );
}

export function VerifyStudentView(): ReactElement {
  const { campusId } = useMe();
  const campuses = useApi('GET /campuses');
  return (
    <Screen title="Verify student address">
      <ScrollBody narrow>
        <Loaded query={campuses}>
          {({ items }) => <Verification campus={items.find(({ id }) => id === campusId)} />}
        </Loaded>
      </ScrollBody>
    </Screen>
  );
}
