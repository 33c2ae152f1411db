import { createProgressReporter } from '../createProgressReporter';

/** `samples` are `[time, completedBytes]` pairs of a 1,000-byte download. */
function listReports(samples) {
    const reports = [];
    let currentTime;
    const reportProgress = createProgressReporter({ getTime: () => currentTime }, (report) => reports.push(report));
    for (const [time, completedBytes] of samples) {
        currentTime = time;
        reportProgress({ phase: 'downloading', completedBytes, totalBytes: 1000 });
    }
    return reports;
}

it('reports at most four times a second', () => {
    const samples = Array.from({ length: 100 }, (_, index) => [10 * index, index]);

    expect(listReports(samples)).toHaveLength(4);
});

it('estimates the time left from the recent rate', () => {
    const reports = listReports([
        [0, 0],
        [2000, 200]
    ]);

    expect(reports.map(({ secondsLeft }) => secondsLeft)).toEqual([null, 8]);
});

it('leaves time in the background out of the estimate', () => {
    const reports = listReports([
        [0, 0],
        [600000, 100],
        [601000, 200]
    ]);

    expect(reports.at(-1).secondsLeft).toBe(8);
});
