import type { Translation } from '@/i18n/types';

export const auth: Translation<'auth'> = {
  signIn: {
    headline: '모든 콜라보,\n누구보다 먼저.',
    email: '이메일 주소',
    sendCode: '인증 코드 받기',
    continueWith: '{{provider}}로 계속하기',
    providerFailed: '{{provider}} 로그인에 실패했어요. 다시 시도하거나 이메일로 로그인해 주세요.',
    intermediaryNotice: 'Twofold는 통신판매중개자로, 거래 당사자가 아니에요.',
    terms: '이용약관',
    privacy: '개인정보 처리방침',
  },
  providers: { kakao: '카카오', google: 'Google', apple: 'Apple' },
  verify: {
    title: '메일함을 확인해 주세요',
    instruction: '아래 주소로 보낸 6자리 코드를 입력해 주세요.',
    linkNotice:
      '이 이메일로 가입한 계정이 있어요. 코드를 한 번만 입력하면 {{provider}} 계정과 연결돼요.',
    code: '인증 코드 6자리',
    change: '변경',
    changeEmail: '이메일 주소 변경',
    spamHint: '메일이 오지 않았다면 스팸함을 확인해 주세요.',
    resend: '코드 다시 받기',
    resendCountdown: '{{seconds}}초 후 다시 받기',
    resent: '새 코드를 보냈어요',
  },
  registration: {
    title: '프로필을 만들어 주세요',
    subtitle: '다른 회원들에게 이렇게 보여요.',
    avatar: '프로필 사진',
    submit: 'Twofold 시작하기',
    leave: {
      title: '가입을 그만둘까요?',
      message: '언제든 다시 로그인해서 가입을 마칠 수 있어요.',
      confirm: '그만두기',
      cancel: '계속 가입하기',
    },
  },
  nickname: {
    label: '닉네임',
    placeholder: '예: 성수동컬렉터',
    hint: '한글, 영문, 숫자, 밑줄(_), 마침표(.) {{minLength}}~{{maxLength}}자',
    available: '사용할 수 있는 닉네임이에요.',
    taken: '이미 사용 중인 닉네임이에요.',
    reserved: '브랜드나 운영진 이름은 쓸 수 없어요.',
  },
  consent: {
    label: '필수 동의',
    all: '모두 동의',
    age: '만 14세 이상이에요',
    terms: '이용약관 동의',
    privacy: '개인정보 수집·이용 동의',
    read: '{{document}} 보기',
    required: '세 항목에 모두 동의해야 가입할 수 있어요.',
  },
};
