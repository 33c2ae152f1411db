import { getLifeBonus } from 'Domain/Modes/treachery';
import { i18n } from 'Utils/i18n';

/** Returns the translated texts of a Treachery identity. `abilities` is empty in a game of roles only. */
export function describeIdentity(identity) {
    const { role, identityId } = identity;
    const roleName = i18n.t(`modes.roles.${role}`);
    const lifeBonus = getLifeBonus(identity);
    return {
        roleName,
        name: identityId ? i18n.t(`identities.${identityId}.name`) : roleName,
        typeLine: i18n.t('treachery.typeLine', { roleName }),
        goal: i18n.t(`treachery.goals.${role}`),
        abilities: [
            ...(lifeBonus > 0 ? [i18n.t('treachery.lifeBonus', { lifeBonus })] : []),
            ...(identityId ? i18n.t(`identities.${identityId}.text`).split('\n') : [])
        ]
    };
}

/** @returns {import('Domain/Cards/types').Face} */
export function createIdentityFace(identity) {
    const { name, typeLine, goal, abilities } = describeIdentity(identity);
    const text = [...abilities, goal].join('\n');
    return {
        name,
        typeLine,
        text,
        manaCost: '',
        power: null,
        toughness: null,
        loyalty: null,
        colors: [],
        keywords: []
    };
}
