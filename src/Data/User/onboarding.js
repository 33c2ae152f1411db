import * as v from 'valibot';

const onboardingSchema = v.object({
    areHintsEnabled: v.optional(v.boolean(), true),
    isChecklistDismissed: v.optional(v.boolean(), false),
    learnedTopics: v.optional(v.array(v.string()), [])
});

export const INITIAL_ONBOARDING_PROGRESS = v.getDefaults(onboardingSchema);

export function openOnboardingDocument(userStorage) {
    return userStorage.openJsonFile('onboarding.json', onboardingSchema);
}
