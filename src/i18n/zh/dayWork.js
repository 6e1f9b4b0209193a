export default {
    options: {
        title: '更多设置',
        site: '上班的打卡地点',
        instantBooking: { title: '即订即签', detail: '名额未满时，已实名的工人报名后马上收到合同。' },
        payAtCheckOut: { title: '下班即结', detail: '干满一个班次，下班打卡后自动从企业钱包发工资。' },
        unlisted: { title: '不公开', detail: '只有拿到入职码或收到邀请的人能看到这个岗位。' },
    },
    paidAtCheckOut: '干满一班，下班即结\n其他情况：{{payday}}',
    refusals: {
        'booking-needs-site': '请选择工人上班的打卡地点。',
    },
};
