export const payphoneColors = {
    rim: '#E6E8F5',
    engraving: '#1B1C2E',
    recess: '#24253A',
    shadow: '#0B0C18',
    grilleHole: '#5B5E7E',
    screen: '#0C2416',
    phosphor: '#7DFFA8',
    alert: '#FFD66B'
};

/** The stops of each gradient are evenly spaced. */
export const payphoneGradients = {
    steel: ['#A3A7BF', '#D0D3E3', '#959AB3', '#B7BACE', '#878CA6'],
    key: ['#F1F2FA', '#AEB1C6'],
    selectedKey: ['#B4FFCD', '#62F096'],
    handset: ['#363850', '#0F1020']
};
