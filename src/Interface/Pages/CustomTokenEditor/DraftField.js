import { useController, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { countCharacters, MAX_FIELD_LENGTHS } from 'Domain/Cards/tokenDraft';
import { TextField } from 'Interface/Components';

/** A text field of the draft. After the first save attempt, a change also validates the field `pairedName`. */
export function DraftField({ control, name, pairedName, ...inputProps }) {
    const { t } = useTranslation();
    const { isSubmitted } = useFormState({ control });
    const { field, fieldState } = useController({
        control,
        name,
        rules: { deps: isSubmitted ? pairedName : undefined }
    });
    const maxLength = MAX_FIELD_LENGTHS[name];
    const lengths = { length: countCharacters(field.value), maxLength };

    return (
        <TextField
            ref={field.ref}
            label={t(`tokenEditor.fields.${name}`)}
            hint={maxLength && t('tokenEditor.length', lengths)}
            error={fieldState.error && t(`tokenEditor.errors.${fieldState.error.message}`, lengths)}
            value={field.value}
            onChangeText={field.onChange}
            onBlur={field.onBlur}
            {...inputProps}
        />
    );
}
