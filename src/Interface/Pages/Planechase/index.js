import { useTranslation } from 'react-i18next';

import { DieStatus } from './DieStatus';
import { useManagers } from 'App/AppContext';
import { isPlaneswalkDue } from 'Domain/Modes/planechase';
import { ButtonRow } from 'Interface/Components';
import { useModeState } from 'Interface/hooks/useModeState';
import { ModeCard, ModeIntro, ModePage } from 'Interface/Widgets';

export function Planechase() {
    const { t } = useTranslation();
    const { modes } = useManagers();
    const modeState = useModeState('planechase');
    if (!modeState) return <ModeIntro mode='planechase' />;

    const { currentCard, dieFace } = modeState;
    const mustPlaneswalk = isPlaneswalkDue(modeState);
    const buttons = [
        {
            label: t('planechase.planeswalk'),
            variant: mustPlaneswalk ? 'primary' : 'secondary',
            onPress: modes.changePlane
        },
        {
            label: t('planechase.roll'),
            variant: mustPlaneswalk ? 'secondary' : 'primary',
            isDisabled: mustPlaneswalk,
            onPress: modes.rollPlanarDie
        }
    ];
    const footer = (
        <>
            <DieStatus modeState={modeState} />
            <ButtonRow buttons={buttons} />
        </>
    );

    return (
        <ModePage isWide isScrollable={false} mode='planechase' footer={footer}>
            <ModeCard
                mode='planechase'
                cardId={currentCard.cardId}
                name={currentCard.name}
                isChaos={dieFace === 'chaos'}
            />
        </ModePage>
    );
}
