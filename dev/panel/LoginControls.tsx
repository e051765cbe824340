import { useServices } from '@genba/mobile/hooks/useServices';
import { useAppDispatch, useAppSelector } from '@genba/mobile/hooks/useStore';
import { selectAccount } from '@genba/mobile/stores/accountSlice';
import { startSession } from '@genba/mobile/stores/accountThunks';
import { Button, SectionLabel, useToast } from '@genba/mobile/ui';

import testLogins from '../test-logins.json';

export function LoginControls({ onDone }: { onDone: () => void }) {
  const { api } = useServices();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  if (useAppSelector(selectAccount)) return null;

  function signInAs(email: string, password: string): void {
    onDone();
    api
      .logIn({ email, password })
      .then((response) => dispatch(startSession(response)))
      .catch((error: Error) => showToast({ message: error.message }));
  }

  return (
    <>
      <SectionLabel>Test logins</SectionLabel>
      {testLogins
        .filter(({ role }) => role !== 'editor')
        .map(({ role, email, password }) => (
          <Button
            key={role}
            variant="secondary"
            isCompact
            label={`Sign in as the ${role} learner`}
            onPress={() => signInAs(email, password)}
          />
        ))}
    </>
  );
}
