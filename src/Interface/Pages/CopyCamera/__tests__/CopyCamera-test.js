import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { CopyCamera } from '../index';
import { createTestApp } from 'test/createTestApp';
import { renderInApp } from 'test/renderInApp';

const Stack = createNativeStackNavigator();
const container = createNavigationContainerRef();
const OtherPage = () => null;
const LAYOUT_EVENT = { nativeEvent: { layout: { width: 360, height: 560 } } };

let app;

beforeEach(async () => {
    app = await createTestApp();
});

const getState = () => app.managers.copyCamera.store.getState();
const pressButton = async (name) => fireEvent.press(await screen.findByRole('button', { name }));
const changeAppState = (state) => act(async () => app.adapters.appState.changeState(state));

function performAction(label, actionName) {
    fireEvent(screen.getByLabelText(label), 'accessibilityAction', { nativeEvent: { actionName } });
}

function renderPage() {
    renderInApp(
        <NavigationContainer ref={container}>
            <Stack.Navigator screenOptions={{ headerShown: false }}>
                <Stack.Screen name='CopyCamera' component={CopyCamera} />
                <Stack.Screen name='Other' component={OtherPage} />
            </Stack.Navigator>
        </NavigationContainer>,
        app
    );
}

async function layoutViewfinder() {
    fireEvent(await screen.findByTestId('viewfinder'), 'layout', LAYOUT_EVENT);
}

async function openViewfinder() {
    renderPage();
    await layoutViewfinder();
}

async function openCropEditor() {
    await openViewfinder();
    await pressButton('Take photo');
    fireEvent(await screen.findByTestId('crop-editor'), 'layout', LAYOUT_EVENT);
}

describe('access', () => {
    it('does not ask for the permission on a device without a camera', async () => {
        app.visionCamera.faults.isMissing = true;

        renderPage();

        expect(await screen.findByText('No camera')).toBeOnTheScreen();
        expect(app.adapters.permissions.requestedNames).toEqual([]);
    });

    it('offers to ask again after a refusal', async () => {
        jest.spyOn(app.adapters.permissions, 'requestPermission').mockResolvedValueOnce('denied');
        renderPage();

        await pressButton('Allow camera');

        expect(await screen.findByTestId('viewfinder')).toBeOnTheScreen();
    });

    it('does not repeat a refused prompt when the app becomes active', async () => {
        const request = jest.spyOn(app.adapters.permissions, 'requestPermission').mockResolvedValue('denied');
        renderPage();
        await screen.findByText('Allow the camera');

        await changeAppState('active');

        expect(request).toHaveBeenCalledTimes(1);
    });

    it('links to the system settings when the permission is blocked', async () => {
        app.adapters.permissions.setPermission('camera', 'blocked');
        renderPage();

        await pressButton('Open system settings');

        expect(app.adapters.permissions.settingsOpenCount).toBe(1);
    });

    it('shows the viewfinder on return from granting the permission', async () => {
        app.adapters.permissions.setPermission('camera', 'blocked');
        renderPage();
        await screen.findByText('Camera access is off');

        app.adapters.permissions.setPermission('camera', 'granted');
        await changeAppState('active');

        expect(await screen.findByTestId('viewfinder')).toBeOnTheScreen();
    });
});

describe('the camera session', () => {
    it('runs only while the page has focus', async () => {
        await openViewfinder();

        act(() => container.navigate('Other'));
        expect(app.visionCamera.session.isRunning).toBe(false);

        act(() => container.goBack());
        expect(app.visionCamera.session.isRunning).toBe(true);
    });

    it('runs only while the app is visible', async () => {
        await openViewfinder();

        await changeAppState('background');
        expect(app.visionCamera.session.isRunning).toBe(false);

        await changeAppState('active');
        expect(app.visionCamera.session.isRunning).toBe(true);
    });

    it('stops while the photo is cropped', async () => {
        await openCropEditor();

        expect(app.visionCamera.session.isRunning).toBe(false);
    });

    it('can be restarted after a failure', async () => {
        app.visionCamera.faults.isSessionFailing = true;
        await openViewfinder();
        app.visionCamera.faults.isSessionFailing = false;

        await pressButton('Try again');
        await layoutViewfinder();

        expect(app.visionCamera.session.isRunning).toBe(true);
    });
});

describe('a captured photo', () => {
    beforeEach(openCropEditor);

    it('holds no native memory', () => {
        expect(app.visionCamera.undisposedObjects.size).toBe(0);
    });

    it('is resized by an accessibility action on an edge', () => {
        performAction('Right edge', 'increment');

        expect(getState().crop.width).toBeCloseTo(getState().photo.guideCrop.width + 0.02, 6);
    });

    it('is panned by an accessibility action on the crop area', () => {
        performAction('Crop area', 'moveUp');

        expect(getState().crop.y).toBeCloseTo(getState().photo.guideCrop.y - 0.02, 6);
    });

    it('returns to the crop of the guide on reset', async () => {
        performAction('Top edge', 'increment');

        await pressButton('Reset crop');

        expect(getState().crop).toEqual(getState().photo.guideCrop);
    });

    it('is queued with its adjusted crop', async () => {
        await app.managers.printer.forgetPrinter();
        performAction('Left edge', 'decrement');
        const expectedCrop = getState().crop;

        await pressButton('Preview');
        await pressButton('Print');

        expect(app.managers.printQueue.store.getState().jobs).toMatchObject([{ content: { crop: expectedCrop } }]);
    });

    it.each([
        ['on a retake', () => pressButton('Retake')],
        ['when the page closes', () => screen.unmount()]
    ])('is deleted %s', async (_, leaveEditor) => {
        const { path } = getState().photo;

        await leaveEditor();

        await waitFor(async () => expect(await app.adapters.files.hasPath(path)).toBe(false));
    });
});
