import {ErrorState, ScreenContainer, type ErrorStateProps} from '../../shared/ui';

export function FatalErrorScreen(props: ErrorStateProps) {
  return (
    <ScreenContainer>
      <ErrorState {...props} />
    </ScreenContainer>
  );
}
