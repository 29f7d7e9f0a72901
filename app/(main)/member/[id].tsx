export { MemberScreen as default } from '@/components/household/member-screen';
