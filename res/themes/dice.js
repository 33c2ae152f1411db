/** `facets` goes from the front facet to the darkest one. */
export const dieColors = { edge: '#EBDDFF', facets: ['#D3B8FF', '#8F86F2', '#7A6BE0', '#6052C4', '#4A3FA8'] };

export const coinColors = { edge: '#FFF3C9', rim: '#C98A1E', face: '#FFD66B' };
