// The kinds of work. The app words each as jobs.trades.NAME.
export const TRADES = [
    'general',
    'factory',
    'construction',
    'warehouse',
    'delivery',
    'driver',
    'electrician',
    'welder',
    'decorator',
    'repair',
    'catering',
    'cleaning',
    'security',
    'care',
    'retail',
    'farming',
];
