import { useRef } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';

import { useFocusAfterTransition } from '../../hooks/useFocusAfterTransition';
import { useIsOnline } from '../../hooks/useIsOnline';
import type { RouteNameForm } from '../../hooks/useRouteNameForm';
import {
  countNameCharacters,
  findRouteNameError,
  MAX_NAME_LENGTH,
  normalizeRouteName,
} from '../../services/savedRoutes/routeName';
import { Button, ButtonRow, InlineError, TextField } from '../common';

interface RouteNameFieldsProps {
  form: RouteNameForm;
  isBusy: boolean;
  /** Why the last request failed. */
  error: string | null;
  onSubmit: (name: string) => void;
  onCancel: () => void;
}

/** The content of the dialog that names or renames a route. */
export function RouteNameFields({ form, isBusy, error, onSubmit, onCancel }: RouteNameFieldsProps) {
  const { t } = useTranslation(['library', 'common']);
  const isOnline = useIsOnline();
  const inputRef = useRef<TextInput>(null);
  useFocusAfterTransition(inputRef);

  function validateName(name: string): string | true {
    const nameError = findRouteNameError(name);
    return nameError === null || t(`name.errors.${nameError}`, { maxLength: MAX_NAME_LENGTH });
  }

  const { field, fieldState } = useController({
    control: form.control,
    name: 'name',
    rules: { validate: validateName },
  });
  const submit = form.handleSubmit(({ name }) => {
    if (isOnline && !isBusy) onSubmit(normalizeRouteName(name));
  });

  // The field has no `maxLength`, which counts UTF-16 units and would cut an emoji in half.
  return (
    <>
      <TextField
        ref={inputRef}
        label={t('name.label')}
        counter={`${countNameCharacters(field.value)}/${MAX_NAME_LENGTH}`}
        error={fieldState.error?.message}
        value={field.value}
        onChangeText={field.onChange}
        onSubmitEditing={() => submit()}
        submitBehavior="submit"
        enterKeyHint="done"
        autoComplete="off"
        selectTextOnFocus={!fieldState.isDirty}
      />
      {error && <InlineError message={error} />}
      <ButtonRow>
        <Button variant="secondary" label={t('common:actions.cancel')} onPress={onCancel} />
        <Button
          label={t('common:actions.save')}
          isBusy={isBusy}
          disabled={!isOnline}
          onPress={() => submit()}
        />
      </ButtonRow>
    </>
  );
}
