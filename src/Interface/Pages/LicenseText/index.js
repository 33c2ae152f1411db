import { Page, Panel, Text } from 'Interface/Components';

export function LicenseText({ route }) {
    const { name, license, text } = route.params;
    return (
        <Page title={license}>
            <Panel>
                <Text role='heading' variant='heading'>
                    {name}
                </Text>
                <Text selectable variant='caption' color='textSecondary'>
                    {text}
                </Text>
            </Panel>
        </Page>
    );
}
