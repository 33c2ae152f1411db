import Cat from 'lucide-react-native/icons/cat';
import Leaf from 'lucide-react-native/icons/leaf';
import Ruler from 'lucide-react-native/icons/ruler';
import ThermometerSun from 'lucide-react-native/icons/thermometer-sun';
import Usb from 'lucide-react-native/icons/usb';
import { useTranslation } from 'react-i18next';

import { PrinterCard } from './PrinterCard';
import { useManagers } from 'App/AppContext';
import { Banner, Button, FactRow, Page, Panel, Section, Text } from 'Interface/Components';
import { colors, seatColors } from 'res/themes';

const PRINTER_GROUPS = {
    desk: [
        { profileId: 'epson-tm-m30', transport: 'wifi', palette: seatColors[2] },
        { profileId: 'generic-80', transport: 'wifi', palette: seatColors[1] }
    ],
    pocket: [
        { profileId: 'generic-58', transport: 'ble', palette: seatColors[4] },
        { profileId: 'phomemo-203', transport: 'ble', palette: seatColors[5] },
        { profileId: 'phomemo-300', transport: 'ble', palette: seatColors[3] }
    ]
};

const PAPER_ICONS = { size: Ruler, coating: Leaf, storage: ThermometerSun };
const UNSUPPORTED_ICONS = { catPrinters: Cat, otherLinks: Usb };

export function ShoppingGuide() {
    const { t } = useTranslation();
    const { navigation } = useManagers();

    return (
        <Page title={t('shopping.title')}>
            <Text color='textSecondary'>{t('shopping.introduction')}</Text>
            {Object.entries(PRINTER_GROUPS).map(([groupName, printers]) => (
                <Section key={groupName} title={t(`shopping.groups.${groupName}`)}>
                    {printers.map((printer) => (
                        <PrinterCard key={printer.profileId} {...printer} />
                    ))}
                </Section>
            ))}
            <Banner message={t('shopping.disclaimer')} />
            <Section title={t('shopping.paper.title')}>
                <Panel>
                    {Object.entries(PAPER_ICONS).map(([name, icon]) => (
                        <FactRow
                            key={name}
                            icon={icon}
                            title={t(`shopping.paper.${name}.title`)}
                            text={t(`shopping.paper.${name}.text`)}
                        />
                    ))}
                </Panel>
            </Section>
            <Section title={t('shopping.unsupported.title')}>
                <Panel>
                    {Object.entries(UNSUPPORTED_ICONS).map(([name, icon]) => (
                        <FactRow
                            key={name}
                            icon={icon}
                            tint={colors.danger}
                            title={t(`shopping.unsupported.${name}.title`)}
                            text={t(`shopping.unsupported.${name}.text`)}
                        />
                    ))}
                </Panel>
            </Section>
            <Button label={t('shopping.pairPrinter')} onPress={() => navigation.openPage('PrinterSetup')} />
        </Page>
    );
}
