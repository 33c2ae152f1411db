import Play from 'lucide-react-native/icons/play';
import { useTranslation } from 'react-i18next';

import { useManagers } from 'App/AppContext';
import { ListPanel, ListRow, Section } from 'Interface/Components';

/** One button per phrase, which runs it on the board as if it had been spoken. */
export function CommandList({ phrasesByName }) {
    const { t } = useTranslation();
    const { navigation, voice } = useManagers();

    function runPhrase(phrase) {
        navigation.returnToBoard();
        voice.submitText(phrase);
    }

    return (
        <Section title={t('guide.tryTitle')}>
            <ListPanel>
                {Object.entries(phrasesByName).map(([name, phrase]) => (
                    <ListRow
                        key={name}
                        title={t('guide.quotedPhrase', { phrase })}
                        subtitle={t(`guide.commands.${name}`)}
                        trailingIcon={Play}
                        onPress={() => runPhrase(phrase)}
                    />
                ))}
            </ListPanel>
        </Section>
    );
}
