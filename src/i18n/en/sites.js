export default {
    refusals: {
        'pin-missing': 'Mark the place on the map.',
        'radius-range': 'Enter a whole number of metres from {{min}} to {{max}}.',
        'too-many-sites': 'You can use up to {{max}} sites. Archive one first.',
    },
};
