// The Chinese templates, in Mustache. The clauses are shared, and each kind adds what sets it apart.
const KINDS = {
    'fixed-term': {
        name: '固定期限劳动合同',
        term: '期满后继续用工的，双方另行签订合同。',
        hours: '每日工作不超过八小时，每周不超过四十小时，每周至少休息一天。乙方依法享有法定节假日和带薪年休假。',
        insurance: '甲方依法为乙方办理社会保险并缴费，乙方应缴的部分由甲方从工资中代扣，并在工资条上列明。',
        ending: '解除或终止本合同，按法律规定的条件和通知期办理；应当支付经济补偿的，甲方依法支付。',
    },
    'part-time': {
        name: '非全日制用工合同',
        term: '本合同不设试用期。在不影响本合同履行的前提下，乙方可以同时为其他单位工作。',
        hours: '具体班次在上述时段内安排，平均每日不超过四小时，每周累计不超过二十四小时，其余时间由乙方自行安排休息。',
        insurance: '甲方依法为乙方缴纳工伤保险费。其他社会保险按工作地点的规定办理。',
        ending: '任何一方都可以随时通知对方终止用工。',
    },
    'short-term': {
        name: '短期用工合同',
        term: '本合同不设试用期，到期即终止。',
        hours: '出工日期由双方在合同期限内商定。每日工作不超过八小时，每周至少休息一天，法定节假日依法休假。',
        insurance: '甲方在乙方上岗前为其办理工伤保险，并依法办理其他应当参加的社会保险。',
        ending: '一方需要提前结束用工的，应当依法通知对方。',
    },
    'piece-work': {
        name: '计件用工合同',
        term: '期满后继续用工的，双方另行签订合同。',
        hours: '劳动定额应当使多数工人能在每日八小时内完成。乙方每周至少休息一天，依法享有法定节假日和带薪年休假。',
        insurance: '甲方依法为乙方办理社会保险并缴费，乙方应缴的部分由甲方从工资中代扣，并在工资条上列明。',
        ending: '解除或终止本合同，按法律规定的条件和通知期办理；已经完成的件数照常计酬。',
    },
};

const bodyOf = ({ name, term, hours, insurance, ending }) => `${name}

一、合同双方
甲方（用人单位）：{{companyName}}
统一社会信用代码：{{creditCode}}
住所：{{companyAddress}}
负责人：{{ownerName}}
乙方（劳动者）：{{workerName}}（已实名认证）

二、合同期限
本合同自{{startDate}}起，至{{endDate}}止。${term}
{{#replacedStartDate}}
本合同取代双方自{{replacedStartDate}}起的原合同。原合同最迟于本合同开始的前一日终止，此前的工作仍按原合同计酬。
{{/replacedStartDate}}

三、工作内容和地点
乙方的岗位：{{jobTitle}}
工作地点：{{workplace}}
调整岗位或地点，须经双方同意。

四、工作时间和休息休假
工作时段为{{shiftStart}}至{{#overnight}}次日{{/overnight}}{{shiftEnd}}，其间安排用餐和休息。${hours}
甲方需要加班的，应当与乙方协商，并依法支付加班工资。

五、劳动报酬
{{#hourly}}
工资为每小时{{wage}}（大写：{{wageInCapitals}}），按上下班打卡之间的时间计算。
{{/hourly}}
{{#daily}}
工资为每日{{wage}}（大写：{{wageInCapitals}}），按出勤天数计算。
{{/daily}}
{{#monthly}}
工资为每月{{wage}}（大写：{{wageInCapitals}}），不足一个计薪月的，按日历天数折算。
{{/monthly}}
{{#piece}}
工资为每件{{wage}}（大写：{{wageInCapitals}}），按甲方登记的件数计算，乙方可以随时核对。
{{/piece}}
{{#hasPayMonth}}
计薪月从每月{{monthStartDay}}日起算。
{{/hasPayMonth}}
{{#paidEachMonth}}
甲方于每月{{payday}}日支付上一个计薪月的工资。
{{/paidEachMonth}}
{{#paidEachWeek}}
甲方于每{{payday}}支付上一周的工资。
{{/paidEachWeek}}
{{#paidEachDay}}
工资按日结算，最迟于次日支付。
{{/paidEachDay}}
{{#payAtCheckOut}}
下班即结：每班时长为{{shiftHours}}小时{{#shiftMinutes}}{{shiftMinutes}}分钟{{/shiftMinutes}}。当日工时比班次时长少不超过三十分钟的，乙方下班打卡后即发当日工资。工时不足、{{#hourly}}超时一小时以上、{{/hourly}}打卡异常或甲方钱包余额不足的，由甲方最迟于上述发薪日支付。
{{/payAtCheckOut}}
工资不低于当地最低工资标准，付至乙方本人的收款账户。每次发薪都附工资条，写明各项扣款及原因。乙方预支的工资从之后的工资中扣回。

六、社会保险
${insurance}

七、劳动保护和职业危害防护
甲方提供符合国家规定的劳动条件和防护用品，在上岗前进行安全培训，并如实告知岗位的职业危害。乙方遵守安全操作规程，有权拒绝违章指挥和强令冒险作业。

八、变更和终止
变更本合同，须由双方签订新的合同。${ending}用工结束时，甲方结清全部工资。
甲方不得收取押金，不得扣押乙方的证件。

九、争议处理
发生争议时，双方可以协商或申请调解，也可以依法申请劳动仲裁。
{{#extraTerms}}

十、其他约定
{{extraTerms}}
以上约定与法律法规不一致的，以法律法规为准。
{{/extraTerms}}`;

export default { kinds: KINDS, bodyOf, locale: 'zh-CN' };
