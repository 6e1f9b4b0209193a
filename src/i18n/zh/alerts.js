export default {
    title: '通知',
    today: '今天',
    yesterday: '昨天',
    unread: '未读',
    unreadCount: '{{count}}条未读',
    markAll: '全部标为已读',
    empty: {
        title: '还没有通知',
        seeker: '岗位、合同和工资有了消息，会在这里告诉你。',
        employer: '报名、合同和发薪有了消息，会在这里告诉你。',
    },
    off: {
        title: '手机通知没有打开',
        message: '打开后，来了合同、工资到账，手机会提醒你。',
        turnOn: '打开通知',
    },
    channels: { work: '工作和工资', suggestions: '岗位和人选推荐' },
    unknown: { title: '工道有新通知', body: '请更新应用后查看。' },
};
