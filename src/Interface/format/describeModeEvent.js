import { i18n } from 'Utils/i18n';

/** Returns a short name for an event of MODE_EVENT_KINDS. */
export function describeModeEvent({ kind, payload: { name, dieFace } }) {
    return i18n.t(`modes.events.${kind}`, { name, faceName: dieFace && i18n.t(`planechase.dieFaces.${dieFace}`) });
}
