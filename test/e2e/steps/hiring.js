// Posting a job, finding it and applying, on the screens.
import { CITY } from '../../../dev/actors/hiring.js';
import { cityName } from '../../../functions/domain/jobs/cities.js';
import { dropPinHere } from './checkIn.js';

// In the open city dialog.
export const pickCity = async (phone, city) => {
    await phone.type('jobs.city.search', cityName(city, 'en'));
    await phone.look('city-typed');
    await phone.tap(cityName(city, phone.language));
    await phone.field('jobs.city.search').waitFor({ state: 'hidden' });
};

// From the Jobs tab of a seeker who has no city yet.
export const chooseCity = async (phone, city = CITY.shenzhen) => {
    await phone.tap('jobs.city.choose');
    await phone.look('city-choice');
    await pickCity(phone, city);
};

// In the job editor. The pin is where the phone is.
export const fillInJob = async (
    phone,
    {
        title = '仓库分拣员',
        trade = 'warehouse',
        payType = 'daily',
        yuan = '200',
        headcount = '3',
        city = CITY.shenzhen,
    } = {},
) => {
    await phone.type('jobs.fields.title', title);
    await phone.choose('jobs.fields.trade', `jobs.trades.${trade}`);
    await phone.type('jobs.fields.headcount', headcount);
    await phone.tap(`common.payTypes.${payType}`);
    await phone.type(`jobs.editor.payPer.${payType}`, yuan);
    await phone.tap('jobs.fields.city');
    await pickCity(phone, city);
    await phone.type('jobs.fields.address', '宝安区西乡街道宝源路 168 号');
    await dropPinHere(phone);
};

// From the Dashboard, to which it comes back. `fields` are those of fillInJob.
export const postJob = async (phone, fields) => {
    await phone.tap('home.menu.jobs');
    await phone.tap('jobs.posted.post');
    await fillInJob(phone, fields);
    await phone.tap('jobs.editor.publish');
    await phone.sees('jobs.posted.review');
    await phone.back();
    await phone.back();
};

// From the Jobs tab. It ends on My applications, one screen above the tabs.
export const apply = async (phone, title = '仓库分拣员') => {
    await phone.tap(title);
    await phone.tap('jobs.detail.apply');
    await phone.sees('jobs.mine.segments.going');
};

// From the Dashboard. It ends on Contract issue, four screens above.
export const startHiring = async (phone, name, title = '仓库分拣员') => {
    await phone.tap('home.menu.jobs');
    await phone.tap(title);
    await phone.tap('jobs.posted.review');
    await phone.tap(name);
    await phone.look('applicant-card');
    await phone.tap('jobs.applicants.hire');
};
