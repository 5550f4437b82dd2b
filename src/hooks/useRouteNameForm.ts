import { useForm, type UseFormReturn } from 'react-hook-form';

export type RouteNameForm = UseFormReturn<{ name: string }>;

/**
 * The field shows `currentName` until the user edits it. Call this outside the dialog, so that the
 * typed name outlasts it.
 */
export function useRouteNameForm(currentName: string): RouteNameForm {
  return useForm({
    mode: 'onChange',
    values: { name: currentName },
    resetOptions: { keepDirtyValues: true },
  });
}
