import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { useAppNavigation } from '../../navigation/routes';
import { useStores } from '../../ui/app-context';
import { ProblemBanner } from '../diagnostics/problem-banner';

/** Why the session is `failed`; nothing in any other state. */
export const SessionProblem = observer(function SessionProblem(): ReactNode {
  const { session, diagnostics } = useStores();
  const navigation = useAppNavigation();
  if (session.state !== 'failed' || diagnostics.problem === null) return null;
  return (
    <ProblemBanner
      problem={diagnostics.problem}
      secondaryAction={{ label: 'Diagnose', onPress: () => navigation.navigate('Diagnostics') }}
    />
  );
});
