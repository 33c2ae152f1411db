const FLING_PREVENTION_DELAY_MS = 150;

/** Sends real touch events to `page` through the DevTools protocol. A point is `{ x, y }` in dp. */
export async function createTouchScreen(page) {
    const session = await page.context().newCDPSession(page);
    const activePoints = new Map();

    const dispatchTouch = (type, touchPoints) => session.send('Input.dispatchTouchEvent', { type, touchPoints });

    function updatePoints(type, points, firstPointerId) {
        points.forEach(({ x, y }, index) =>
            activePoints.set(firstPointerId + index, { id: firstPointerId + index, x, y })
        );
        return dispatchTouch(type, [...activePoints.values()]);
    }

    /** Puts one finger on each of `points`. Their pointer ids count up from `firstPointerId`. */
    const pressPoints = (points, firstPointerId = 0) => updatePoints('touchStart', points, firstPointerId);
    const movePoints = (points, firstPointerId = 0) => updatePoints('touchMove', points, firstPointerId);

    function releasePoints(pointerIds = [...activePoints.keys()]) {
        const releasedPoints = pointerIds.map((pointerId) => activePoints.get(pointerId));
        pointerIds.forEach((pointerId) => activePoints.delete(pointerId));
        return dispatchTouch('touchEnd', releasedPoints);
    }

    function cancelPoints() {
        activePoints.clear();
        return dispatchTouch('touchCancel', []);
    }

    /** Sends both events without a round trip between them, so that a slow machine does not turn a tap into a hold. */
    const tapPoints = (points) => Promise.all([pressPoints(points), releasePoints()]);

    /** Chromium treats a finger that lifts in motion as a fling, and then sends no click for the next tap. */
    const preventFling = () => page.waitForTimeout(FLING_PREVENTION_DELAY_MS);

    async function drawPath([startPoint, ...nextPoints]) {
        await pressPoints([startPoint]);
        for (const point of nextPoints) await movePoints([point]);
        await releasePoints();
    }

    /** Moves one finger from each of `startPoints` by `offset`, then lifts them. */
    async function swipePoints(startPoints, offset, stepCount = 8) {
        await pressPoints(startPoints);
        for (let step = 1; step <= stepCount; step++) {
            const fraction = step / stepCount;
            await movePoints(
                startPoints.map(({ x, y }) => ({ x: x + offset.x * fraction, y: y + offset.y * fraction }))
            );
        }
        await preventFling();
        await releasePoints();
    }

    return { pressPoints, movePoints, releasePoints, cancelPoints, tapPoints, preventFling, drawPath, swipePoints };
}

export async function getCenterPoint(locator) {
    const { x, y, width, height } = await locator.boundingBox();
    return { x: x + width / 2, y: y + height / 2 };
}
