import { createEscPosReplyParser, parsePhomemoReplies } from '../replies';

describe('ESC/POS replies', () => {
    const STREAM = [0x12, 0x1c, 0x00, 0x0c, 0x0f, 0x37, 0x22, 0x30, 0x30, 0x34, 0x32, 0x00, 0x03];
    const EXPECTED_REPLIES = [
        { kind: 'realTimeStatus', value: 0x12 },
        { kind: 'automaticStatus', value: 'paperOut' },
        { kind: 'processId', value: '0042' },
        { kind: 'paperSensor', value: 0x03 }
    ];

    it('separates replies that arrive in one read', () => {
        expect(createEscPosReplyParser()(Uint8Array.from(STREAM))).toEqual(EXPECTED_REPLIES);
    });

    it('joins replies that arrive byte by byte', () => {
        const parseReplies = createEscPosReplyParser();

        expect(STREAM.flatMap((byte) => parseReplies(Uint8Array.of(byte)))).toEqual(EXPECTED_REPLIES);
    });
});

describe('Phomemo replies', () => {
    it('separates frames that share a notification', () => {
        expect(parsePhomemoReplies(Uint8Array.of(0x01, 0x01, 0x02, 0xb6, 0x00, 0x1a, 0x06, 0x88))).toEqual([
            { kind: 'credit', value: 1 },
            { kind: 'packetLength', value: 182 },
            { kind: 'paper', value: 0x88 }
        ]);
    });

    it('does not read a credit from the body of an unknown frame', () => {
        expect(parsePhomemoReplies(Uint8Array.of(0x1a, 0x3b, 0x04, 0x01, 0x01))).toEqual([]);
    });
});
