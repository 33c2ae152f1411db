/**
 * After a tap, a browser sends mouse events to whatever is then under the finger. A phone does not, so they are
 * dropped when the tap has opened an overlay there, where they would move the focus or press a button.
 */
export function suppressEmulatedMouseEvents() {
    let touchTarget = null;

    function dropMisdirectedEvent(event) {
        const isOnBoard = (element) => element.closest('[data-testid="board"]') !== null;
        if (!touchTarget || !isOnBoard(touchTarget) || isOnBoard(event.target)) return;
        event.preventDefault();
        event.stopPropagation();
    }

    function recordTouchTarget(event) {
        touchTarget = event.pointerType === 'touch' ? event.target : null;
    }

    window.addEventListener('pointerdown', recordTouchTarget, { capture: true });
    for (const type of ['mousedown', 'mouseup', 'click']) {
        window.addEventListener(type, dropMisdirectedEvent, { capture: true });
    }
}
