category: chalisa
deity: shiv
language: hi
title:
  hi: श्री शिव चालीसा
  roman: Shri Shiv Chalisa
  en: Shiv Chalisa
alternativeTitles: [Jai Girijapati Deendayala, जय गिरिजापति दीनदयाला, Shiva Chalisa, Shankar Chalisa, शंकर चालीसा]
author:
  hi: अयोध्यादास
  en: Ayodhyadas
occasion:
  hi: इसका पाठ सोमवार, प्रदोष, महाशिवरात्रि और सावन के महीने में किया जाता है।
  en: Recited on Mondays, on Pradosh and Maha Shivaratri, and through the month of Sawan.
verses:
  - heading: { hi: दोहा, roman: Doha, en: Doha }
    hi: |
      जय गणेश गिरिजा सुवन
      मंगल मूल सुजान।
      कहत अयोध्यादास तुम
      देहु अभय वरदान॥
    roman: |
      Jai Ganesh Girija suvan
      Mangal mool sujan
      Kahat Ayodhyadas tum
      Dehu abhay vardan
    en: >-
      Victory to Ganesh, son of Girija, the wise source of all blessings. Ayodhyadas says: grant me
      the boon of fearlessness.
  - heading: { hi: चौपाई, roman: Chaupai, en: Chaupai }
    hi: |
      जय गिरिजापति दीनदयाला।
      सदा करत संतन प्रतिपाला ॥१॥
    roman: |
      Jai Girijapati deendayala
      Sada karat santan pratipala
    en: >-
      Victory to the Lord of Girija, merciful to the lowly, who always watches over the saints.
  - hi: |
      भाल चंद्रमा सोहत नीके।
      कानन कुंडल नागफनी के ॥२॥
    roman: |
      Bhaal chandrama sohat neeke
      Kaanan kundal nagphani ke
    en: >-
      The moon shines beautifully on your brow, and hooded serpents are the rings in your ears.
  - hi: |
      अंग गौर शिर गंग बहाये।
      मुंडमाल तन क्षार लगाये ॥३॥
    roman: |
      Ang gaur shir Gang bahaye
      Mundmaal tan kshar lagaye
    en: >-
      Your limbs are fair, and the Ganga flows from your head. You wear a garland of skulls, and
      your body is smeared with ash.
  - hi: |
      वस्त्र खाल बाघंबर सोहे।
      छवि को देखि नाग मन मोहे ॥४॥
    roman: |
      Vastra khaal baghambar sohe
      Chhavi ko dekhi naag man mohe
    en: >-
      A tiger's skin is your splendid garment. The sight of your beauty enchants the hearts of the
      serpents.
  - hi: |
      मैना मातु की ह्वै दुलारी।
      बाम अंग सोहत छवि न्यारी ॥५॥
    roman: |
      Maina matu ki hvai dulari
      Baam ang sohat chhavi nyari
    en: >-
      Parvati, the darling of Mother Maina, graces your left side with matchless beauty.
  - hi: |
      कर त्रिशूल सोहत छवि भारी।
      करत सदा शत्रुन क्षयकारी ॥६॥
    roman: |
      Kar trishool sohat chhavi bhari
      Karat sada shatrun kshaykari
    en: >-
      The trident shines magnificently in your hand, ever bringing ruin to enemies.
  - hi: |
      नंदि गणेश सोहैं तहँ कैसे।
      सागर मध्य कमल हैं जैसे ॥७॥
    roman: |
      Nandi Ganesh sohain tahan kaise
      Sagar madhya kamal hain jaise
    en: >-
      Nandi and Ganesh are as lovely there as lotuses in the midst of the sea.
  - hi: |
      कार्तिक श्याम और गणराऊ।
      या छवि को कहि जात न काऊ ॥८॥
    roman: |
      Kartik Shyam aur Ganraau
      Ya chhavi ko kahi jaat na kaau
    en: >-
      Dark-hued Kartikeya and the lord of your hosts are there too. No one can describe the beauty
      of this sight.
  - hi: |
      देवन जबहीं जाय पुकारा।
      तब ही दुख प्रभु आप निवारा ॥९॥
    roman: |
      Devan jabahin jaay pukara
      Tab hi dukh Prabhu aap nivara
    en: >-
      Whenever the gods came and called to you, Lord, you at once took away their sorrow.
  - hi: |
      किया उपद्रव तारक भारी।
      देवन सब मिलि तुमहिं जुहारी ॥१०॥
    roman: |
      Kiya upadrav Tarak bhari
      Devan sab mili tumahin juhari
    en: >-
      When the demon Tarak wrought great havoc, all the gods together appealed to you.
  - hi: |
      तुरत षडानन आप पठायउ।
      लव निमेष महँ मारि गिरायउ ॥११॥
    roman: |
      Turat Shadanan aap pathayau
      Lav nimesh mahan maari girayau
    en: >-
      At once you sent six-faced Kartikeya, who struck him down in the twinkling of an eye.
  - hi: |
      आप जलंधर असुर संहारा।
      सुयश तुम्हार विदित संसारा ॥१२॥
    roman: |
      Aap Jalandhar asur sanhara
      Suyash tumhar vidit sansara
    en: >-
      You yourself slew the demon Jalandhar. Your glory is known throughout the world.
  - hi: |
      त्रिपुरासुर सन युद्ध मचाई।
      सबहिं कृपा कर लीन बचाई ॥१३॥
    roman: |
      Tripurasur san yuddh machaai
      Sabahin kripa kar leen bachaai
    en: >-
      You waged war on Tripurasur, and in your mercy saved everyone.
  - hi: |
      किया तपहिं भागीरथ भारी।
      पुरब प्रतिज्ञा तासु पुरारी ॥१४॥
    roman: |
      Kiya tapahin Bhagirath bhari
      Purab pratigya tasu Purari
    en: >-
      Bhagirath performed great austerities, and you fulfilled his vow, O foe of Tripura.
  - hi: |
      दानिन महँ तुम सम कोउ नाहीं।
      सेवक स्तुति करत सदाहीं ॥१५॥
    roman: |
      Danin mahan tum sam kou nahin
      Sevak stuti karat sadahin
    en: >-
      Among givers there is none like you. Your servants praise you always.
  - hi: |
      वेद माहि महिमा तुम गाई।
      अकथ अनादि भेद नहिं पाई ॥१६॥
    roman: |
      Ved mahi mahima tum gaai
      Akath anadi bhed nahin paai
    en: >-
      Your greatness is sung in the Vedas. You are beyond words and without beginning, and none has
      fathomed your mystery.
  - hi: |
      प्रकटी उदधि मंथन में ज्वाला।
      जरत सुरासुर भये विहाला ॥१७॥
    roman: |
      Prakati udadhi manthan mein jwala
      Jarat surasur bhaye vihala
    en: >-
      When the ocean was churned, a blaze of poison arose, and gods and demons burned in anguish.
  - hi: |
      कीन्ह दया तहँ करी सहाई।
      नीलकंठ तब नाम कहाई ॥१८॥
    roman: |
      Kinh daya tahan kari sahaai
      Neelkanth tab naam kahaai
    en: >-
      You took pity and came to their aid, and so were named Neelkanth, the Blue-throated One.
  - hi: |
      पूजन रामचंद्र जब कीन्हा।
      जीत के लंक विभीषण दीन्हा ॥१९॥
    roman: |
      Poojan Ramchandra jab kinha
      Jeet ke Lank Vibhishan dinha
    en: >-
      When Ramchandra had worshipped you, he conquered Lanka and gave it to Vibhishan.
  - hi: |
      सहस कमल में हो रहे धारी।
      कीन्ह परीक्षा तबहिं पुरारी ॥२०॥
    roman: |
      Sahas kamal mein ho rahe dhari
      Kinh pariksha tabahin Purari
    en: >-
      As he was offering a thousand lotuses, you put him to the test, O foe of Tripura.
  - hi: |
      एक कमल प्रभु राखेउ जोई।
      कमल नयन पूजन चहँ सोई ॥२१॥
    roman: |
      Ek kamal Prabhu rakheu joi
      Kamal nayan poojan chahan soi
    en: >-
      You kept one lotus hidden, Lord, and he resolved to offer his own lotus eye in its place.
  - hi: |
      कठिन भक्ति देखी प्रभु शंकर।
      भये प्रसन्न दिये इच्छित वर ॥२२॥
    roman: |
      Kathin bhakti dekhi Prabhu Shankar
      Bhaye prasann diye ichchhit var
    en: >-
      Seeing such unflinching devotion, Lord Shankar, you were pleased and granted the boon that he
      desired.
  - hi: |
      जय जय जय अनंत अविनाशी।
      करत कृपा सब के घटवासी ॥२३॥
    roman: |
      Jai jai jai anant avinashi
      Karat kripa sab ke ghatvasi
    en: >-
      Victory, victory, victory to you, endless and imperishable. You dwell in every heart and are
      gracious to all.
  - hi: |
      दुष्ट सकल नित मोहि सतावैं।
      भ्रमत रहौं मोहि चैन न आवै ॥२४॥
    roman: |
      Dusht sakal nit mohi satavain
      Bhramat rahaun mohi chain na aavai
    en: >-
      The wicked all torment me day after day. I wander on and find no peace.
  - hi: |
      त्राहि त्राहि मैं नाथ पुकारो।
      यहि अवसर मोहि आन उबारो ॥२५॥
    roman: |
      Trahi trahi main Nath pukaro
      Yahi avsar mohi aan ubaro
    en: >-
      “Save me, save me, Lord,” I cry. Come and rescue me in this hour.
  - hi: |
      लै त्रिशूल शत्रुन को मारो।
      संकट ते मोहि आन उबारो ॥२६॥
    roman: |
      Lai trishool shatrun ko maaro
      Sankat te mohi aan ubaro
    en: >-
      Take up your trident and strike down my enemies. Come and deliver me from danger.
  - hi: |
      मात-पिता भ्राता सब होई।
      संकट में पूछत नहिं कोई ॥२७॥
    roman: |
      Maat-pita bhrata sab hoi
      Sankat mein poochhat nahin koi
    en: >-
      One may have mother, father, brother and all, yet in times of trouble no one asks after one.
  - hi: |
      स्वामी एक है आस तुम्हारी।
      आय हरहु मम संकट भारी ॥२८॥
    roman: |
      Swami ek hai aas tumhari
      Aay harahu mam sankat bhari
    en: >-
      Master, you are my only hope. Come and take away my heavy troubles.
  - hi: |
      धन निर्धन को देत सदाहीं।
      जो कोई जाँचे सो फल पाहीं ॥२९॥
    roman: |
      Dhan nirdhan ko det sadahin
      Jo koi jaanche so phal pahin
    en: >-
      You always give wealth to the poor, and whoever asks of you is rewarded.
  - hi: |
      अस्तुति केहि विधि करौं तुम्हारी।
      क्षमहु नाथ अब चूक हमारी ॥३०॥
    roman: |
      Astuti kehi vidhi karaun tumhari
      Kshamahu Nath ab chook hamari
    en: >-
      In what way can I praise you? Forgive my failings now, Lord.
  - hi: |
      शंकर हो संकट के नाशन।
      मंगल कारण विघ्न विनाशन ॥३१॥
    roman: |
      Shankar ho sankat ke nashan
      Mangal kaaran vighna vinashan
    en: >-
      Shankar, you are the end of troubles, the source of blessings and the destroyer of obstacles.
  - hi: |
      योगी यति मुनि ध्यान लगावैं।
      शारद नारद शीश नवावैं ॥३२॥
    roman: |
      Yogi yati muni dhyan lagavain
      Sharad Narad sheesh navavain
    en: >-
      Yogis, ascetics and sages meditate on you. Saraswati and Narad bow their heads.
  - hi: |
      नमो नमो जय नमः शिवाय।
      सुर ब्रह्मादिक पार न पाय ॥३३॥
    roman: |
      Namo namo jai namah Shivay
      Sur Brahmadik paar na paay
    en: >-
      I bow, I bow; victory and homage to Shiva. Even Brahma and the other gods cannot find your
      limit.
  - hi: |
      जो यह पाठ करे मन लाई।
      ता पर होत हैं शंभु सहाई ॥३४॥
    roman: |
      Jo yah paath kare man laai
      Ta par hot hain Shambhu sahaai
    en: >-
      Shambhu comes to the aid of whoever recites this with a devoted mind.
  - hi: |
      ऋनियाँ जो कोई हो अधिकारी।
      पाठ करे सो पावनहारी ॥३५॥
    roman: |
      Riniyan jo koi ho adhikari
      Paath kare so paavanhari
    en: >-
      Anyone deep in debt who recites it will find release.
  - hi: |
      पुत्र होन कर इच्छा जोई।
      निश्चय शिव प्रसाद तेहि होई ॥३६॥
    roman: |
      Putra hon kar ichchha joi
      Nishchay Shiv prasad tehi hoi
    en: >-
      Whoever longs for a son will surely have one by Shiva's grace.
  - hi: |
      पंडित त्रयोदशी को लावे।
      ध्यानपूर्वक होम करावे ॥३७॥
    roman: |
      Pandit Trayodashi ko lave
      Dhyanpoorvak hom karave
    en: >-
      Let the devotee bring a priest on the thirteenth lunar day and have the fire offering made
      with care.
  - hi: |
      त्रयोदशी व्रत करै हमेशा।
      तन नहिं ताके रहै कलेशा ॥३८॥
    roman: |
      Trayodashi vrat karai hamesha
      Tan nahin taake rahai kalesha
    en: >-
      No affliction remains in the body of one who always keeps the fast of the thirteenth day.
  - hi: |
      धूप दीप नैवेद्य चढ़ावे।
      शंकर सम्मुख पाठ सुनावे ॥३९॥
    roman: |
      Dhoop deep naivedya chadhave
      Shankar sammukh paath sunave
    en: >-
      Whoever offers incense, a lamp and food, and recites this before Shankar,
  - hi: |
      जन्म जन्म के पाप नसावे।
      अंत धाम शिवपुर में पावे ॥४०॥
    roman: |
      Janm janm ke paap nasave
      Ant dhaam Shivpur mein paave
    en: >-
      destroys the sins of birth after birth, and at the last finds a home in Shiva's city.
  - hi: |
      कहैं अयोध्यादास आस तुम्हारी।
      जानि सकल दुख हरहु हमारी ॥४१॥
    roman: |
      Kahain Ayodhyadas aas tumhari
      Jaani sakal dukh harahu hamari
    en: >-
      Ayodhyadas says: my hope is in you. You know all my sorrows; take them away.
  - heading: { hi: दोहा, roman: Doha, en: Doha }
    hi: |
      नित्त नेम उठि प्रातः ही
      पाठ करौं चालीस।
      तुम मेरी मनोकामना
      पूर्ण करो जगदीश॥
    roman: |
      Nitt nem uthi pratah hi
      Paath karaun chalis
      Tum meri manokamna
      Poorn karo Jagdish
    en: >-
      Rising at dawn each day without fail, I recite these forty verses. Lord of the world, fulfil
      my heart's desire.
  - hi: |
      मगसिर छठि हेमंत ऋतु
      संवत चौसठ जान।
      अस्तुति चालीसा शिवहि
      पूर्ण कीन कल्याण॥
    roman: |
      Magsir chhathi hemant ritu
      Samvat chausath jaan
      Astuti chalisa Shivahi
      Poorn keen kalyan
    en: >-
      Know that on the sixth day of Margashirsha, in early winter of the year sixty-four, these
      forty verses in praise of Shiva were completed for the good of all.
