export default {
    refusals: {
        'pin-missing': '请在地图上标出位置。',
        'radius-range': '请填{{min}}到{{max}}米之间的整数。',
        'too-many-sites': '最多同时使用{{max}}个打卡地点，请先停用一个。',
    },
};
