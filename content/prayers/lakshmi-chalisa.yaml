category: chalisa
deity: lakshmi
language: hi
title:
  hi: श्री लक्ष्मी चालीसा
  roman: Shri Lakshmi Chalisa
  en: Lakshmi Chalisa
alternativeTitles:
  [Matu Lakshmi Kari Kripa, मातु लक्ष्मी करि कृपा, Sindhu Suta Main Sumiraun Tohi, सिंधु सुता मैं सुमिरौं तोही, Laxmi Chalisa]
author:
  hi: रामदास
  en: Ramdas
occasion:
  hi: इसका पाठ शुक्रवार, धनतेरस और दीपावली के लक्ष्मी पूजन में किया जाता है।
  en: Recited on Fridays, on Dhanteras and at the Lakshmi Puja of Diwali.
verses:
  - heading: { hi: दोहा, roman: Doha, en: Doha }
    hi: |
      मातु लक्ष्मी करि कृपा
      करो हृदय में वास।
      मनोकामना सिद्ध करि
      पुरवहु मेरी आस॥
    roman: |
      Matu Lakshmi kari kripa
      Karo hriday mein vaas
      Manokamna siddh kari
      Puravahu meri aas
    en: >-
      Mother Lakshmi, be gracious and dwell in my heart. Grant my wishes and fulfil my hope.
  - hi: |
      सिंधु सुता विष्णुप्रिये
      नत शिर बारंबार।
      ऋद्धि सिद्धि मंगलप्रदे
      नत शिर बारंबार॥
    roman: |
      Sindhu suta Vishnupriye
      Nat shir barambar
      Riddhi siddhi mangalprade
      Nat shir barambar
    en: >-
      Daughter of the ocean, beloved of Vishnu, I bow my head again and again. Giver of prosperity,
      attainment and blessing, I bow my head again and again.
  - heading: { hi: सोरठा, roman: Soratha, en: Soratha }
    hi: |
      यही मोर अरदास
      हाथ जोड़ विनती करूँ।
      सब विधि करौ सुवास
      जय जननि जगदंबिका॥
    roman: |
      Yahi mor ardas
      Haath jod vinti karoon
      Sab vidhi karau suvas
      Jai janani Jagdambika
    en: >-
      This is my prayer, and I make it with folded hands: dwell with me graciously in every way.
      Victory to you, Jagadambika, Mother of the world.
  - heading: { hi: चौपाई, roman: Chaupai, en: Chaupai }
    hi: |
      सिंधु सुता मैं सुमिरौं तोही।
      ज्ञान बुद्धि विद्या दो मोही ॥१॥
    roman: |
      Sindhu suta main sumiraun tohi
      Gyan buddhi vidya do mohi
    en: >-
      Daughter of the ocean, I remember you. Give me knowledge, wisdom and learning.
  - hi: |
      तुम समान नहिं कोई उपकारी।
      सब विधि पुरवहु आस हमारी ॥२॥
    roman: |
      Tum samaan nahin koi upkari
      Sab vidhi puravahu aas hamari
    en: >-
      There is no benefactor like you. Fulfil my hopes in every way.
  - hi: |
      जय जय जगत जननि जगदंबा।
      सबकी तुम ही हो अवलंबा ॥३॥
    roman: |
      Jai jai jagat janani Jagdamba
      Sabki tum hi ho avlamba
    en: >-
      Victory, victory to Jagadamba, Mother of the world. You alone are the support of all.
  - hi: |
      तुम ही हो घट घट के वासी।
      विनती यही हमारी खासी ॥४॥
    roman: |
      Tum hi ho ghat ghat ke vasi
      Vinti yahi hamari khasi
    en: >-
      It is you who dwell in every heart. This is my earnest plea.
  - hi: |
      जग जननी जय सिंधु कुमारी।
      दीनन की तुम हो हितकारी ॥५॥
    roman: |
      Jag janani jai Sindhu kumari
      Deenan ki tum ho hitkari
    en: >-
      Victory to you, Mother of the world, daughter of the ocean. You are the friend of the poor.
  - hi: |
      विनवौं नित्य तुमहिं महारानी।
      कृपा करौ जग जननि भवानी ॥६॥
    roman: |
      Vinavaun nitya tumahin Maharani
      Kripa karau jag janani Bhavani
    en: >-
      I pray to you every day, great Queen. Be gracious, Bhavani, Mother of the world.
  - hi: |
      केहि विधि स्तुति करौं तिहारी।
      सुधि लीजै अपराध बिसारी ॥७॥
    roman: |
      Kehi vidhi stuti karaun tihari
      Sudhi leejai apradh bisari
    en: >-
      In what way can I praise you? Forget my offences and take thought for me.
  - hi: |
      कृपा दृष्टि चितवो मम ओरी।
      जगत जननि विनती सुन मोरी ॥८॥
    roman: |
      Kripa drishti chitvo mam ori
      Jagat janani vinti sun mori
    en: >-
      Look towards me with a gracious eye. Mother of the world, hear my prayer.
  - hi: |
      ज्ञान बुद्धि जय सुख की दाता।
      संकट हरो हमारी माता ॥९॥
    roman: |
      Gyan buddhi jai sukh ki data
      Sankat haro hamari Mata
    en: >-
      Giver of knowledge, wisdom, victory and happiness, take away our troubles, Mother.
  - hi: |
      क्षीरसिंधु जब विष्णु मथायो।
      चौदह रत्न सिंधु में पायो ॥१०॥
    roman: |
      Ksheersindhu jab Vishnu mathayo
      Chaudah ratna sindhu mein payo
    en: >-
      When Vishnu had the ocean of milk churned, fourteen treasures were found in it.
  - hi: |
      चौदह रत्न में तुम सुखरासी।
      सेवा कियो प्रभुहिं बनि दासी ॥११॥
    roman: |
      Chaudah ratna mein tum sukhrasi
      Seva kiyo Prabhuhin bani dasi
    en: >-
      Among those fourteen treasures were you, the fullness of joy, and you served the Lord as his
      handmaid.
  - hi: |
      जब जब जन्म जहाँ प्रभु लीन्हा।
      रूप बदल तहँ सेवा कीन्हा ॥१२॥
    roman: |
      Jab jab janm jahan Prabhu linha
      Roop badal tahan seva kinha
    en: >-
      Whenever and wherever the Lord took birth, you changed your form and served him there.
  - hi: |
      स्वयं विष्णु जब नर तनु धारा।
      लीन्हेउ अवधपुरी अवतारा ॥१३॥
    roman: |
      Swayam Vishnu jab nar tanu dhara
      Linheu Avadhpuri avtara
    en: >-
      When Vishnu himself took a human body and came down to the city of Ayodhya,
  - hi: |
      तब तुम प्रकट जनकपुर माहीं।
      सेवा कियो हृदय पुलकाहीं ॥१४॥
    roman: |
      Tab tum prakat Janakpur mahin
      Seva kiyo hriday pulkahin
    en: >-
      you appeared in Janakpur, and served him with a heart full of joy.
  - hi: |
      अपनायो तोहि अंतर्यामी।
      विश्व विदित त्रिभुवन की स्वामी ॥१५॥
    roman: |
      Apnayo tohi Antaryami
      Vishva vidit tribhuvan ki swami
    en: >-
      He who knows all hearts made you his own. The world knows you as sovereign of the three
      realms.
  - hi: |
      तुम सम प्रबल शक्ति नहिं आनी।
      कहँ तक महिमा कहौं बखानी ॥१६॥
    roman: |
      Tum sam prabal shakti nahin aani
      Kahan tak mahima kahaun bakhani
    en: >-
      There is no other power as mighty as you. How far can I tell your greatness?
  - hi: |
      मन क्रम वचन करै सेवकाई।
      मन इच्छित वांछित फल पाई ॥१७॥
    roman: |
      Man kram vachan karai sevkaai
      Man ichchhit vanchhit phal paai
    en: >-
      Whoever serves you in thought, deed and word gains the fruit that the heart desires.
  - hi: |
      तजि छल कपट और चतुराई।
      पूजहिं विविध भाँति मन लाई ॥१८॥
    roman: |
      Taji chhal kapat aur chaturaai
      Poojahin vividh bhaanti man laai
    en: >-
      Giving up deceit, pretence and cunning, they worship you in many ways with a devoted mind.
  - hi: |
      और हाल मैं कहौं बुझाई।
      जो यह पाठ करे मन लाई ॥१९॥
    roman: |
      Aur haal main kahaun bujhaai
      Jo yah paath kare man laai
    en: >-
      Let me explain further: whoever recites this with a devoted mind
  - hi: |
      ताको कोई कष्ट न होई।
      मन इच्छित पावै फल सोई ॥२०॥
    roman: |
      Tako koi kasht na hoi
      Man ichchhit paavai phal soi
    en: >-
      suffers no hardship, and receives the very fruit that the heart desires.
  - hi: |
      त्राहि त्राहि जय दुख निवारिणि।
      त्रिविध ताप भव बंधन हारिणि ॥२१॥
    roman: |
      Trahi trahi jai dukh nivarini
      Trividh taap bhav bandhan harini
    en: >-
      Save me, save me! Victory to you who end sorrow, and remove the threefold affliction and the
      bonds of worldly life.
  - hi: |
      जो चालीसा पढ़े पढ़ावै।
      ध्यान लगाकर सुने सुनावै ॥२२॥
    roman: |
      Jo chalisa padhe padhavai
      Dhyan lagakar sune sunavai
    en: >-
      Whoever reads this Chalisa or has it read, and attentively hears it or recites it to others,
  - hi: |
      ताको कोई न रोग सतावै।
      पुत्र आदि धन संपत्ति पावै ॥२३॥
    roman: |
      Tako koi na rog satavai
      Putra aadi dhan sampatti paavai
    en: >-
      is troubled by no illness, and gains children, wealth and property.
  - hi: |
      पुत्रहीन अरु संपत्ति हीना।
      अंध बधिर कोढ़ी अति दीना ॥२४॥
    roman: |
      Putraheen aru sampatti heena
      Andh badhir kodhi ati deena
    en: >-
      Those who have no son or no means, who are blind or deaf, who have leprosy or are in great
      want,
  - hi: |
      विप्र बोलाय कै पाठ करावै।
      शंका दिल में कभी न लावै ॥२५॥
    roman: |
      Vipra bolay kai paath karavai
      Shanka dil mein kabhi na lavai
    en: >-
      should call a brahmin and have it recited, never letting doubt into their hearts.
  - hi: |
      पाठ करावै दिन चालीसा।
      ता पर कृपा करैं गौरीसा ॥२६॥
    roman: |
      Paath karavai din chalisa
      Ta par kripa karain Gaurisa
    en: >-
      The Lord of Gauri is gracious to one who has it recited for forty days.
  - hi: |
      सुख संपत्ति बहुत सी पावै।
      कमी नहीं काहू की आवै ॥२७॥
    roman: |
      Sukh sampatti bahut si paavai
      Kami nahin kahu ki aavai
    en: >-
      Such a person gains great happiness and wealth, and lacks for nothing.
  - hi: |
      बारह मास करै जो पूजा।
      तेहि सम धन्य और नहिं दूजा ॥२८॥
    roman: |
      Barah maas karai jo pooja
      Tehi sam dhanya aur nahin dooja
    en: >-
      No one is as blessed as one who worships you through all twelve months.
  - hi: |
      प्रतिदिन पाठ करै मन माहीं।
      उन सम कोई जग में नाहीं ॥२९॥
    roman: |
      Pratidin paath karai man mahin
      Un sam koi jag mein nahin
    en: >-
      No one in the world equals those who recite this in their hearts every day.
  - hi: |
      बहु विधि क्या मैं करौं बड़ाई।
      लेय परीक्षा ध्यान लगाई ॥३०॥
    roman: |
      Bahu vidhi kya main karaun badaai
      Ley pariksha dhyan lagaai
    en: >-
      Why should I praise it at length? Let anyone put it to the test with an attentive mind.
  - hi: |
      करि विश्वास करै व्रत नेमा।
      होय सिद्ध उपजै उर प्रेमा ॥३१॥
    roman: |
      Kari vishvas karai vrat nema
      Hoy siddh upjai ur prema
    en: >-
      Whoever keeps the fast and its observances in faith finds fulfilment, and love springs up in
      the heart.
  - hi: |
      जय जय जय लक्ष्मी महारानी।
      सब में व्यापित जो गुण खानी ॥३२॥
    roman: |
      Jai jai jai Lakshmi Maharani
      Sab mein vyapit jo gun khani
    en: >-
      Victory, victory, victory to Lakshmi, the great Queen, who pervades all and is a mine of
      virtues.
  - hi: |
      तुम्हरो तेज प्रबल जग माहीं।
      तुम सम कोउ दयाल कहुँ नाहीं ॥३३॥
    roman: |
      Tumharo tej prabal jag mahin
      Tum sam kou dayal kahun nahin
    en: >-
      Mighty is your splendour in the world. Nowhere is there anyone as merciful as you.
  - hi: |
      मोहि अनाथ की सुधि अब लीजै।
      संकट काटि भक्ति मोहि दीजै ॥३४॥
    roman: |
      Mohi anath ki sudhi ab leejai
      Sankat kaati bhakti mohi deejai
    en: >-
      Take thought for me now, for I have no protector. End my troubles and give me devotion.
  - hi: |
      भूल चूक करि क्षमा हमारी।
      दर्शन दीजै दशा निहारी ॥३५॥
    roman: |
      Bhool chook kari kshama hamari
      Darshan deejai dasha nihari
    en: >-
      Forgive my errors and failings. Look upon my plight and let me see you.
  - hi: |
      बिन दर्शन व्याकुल अधिकारी।
      तुमहिं अछत दुख सहते भारी ॥३६॥
    roman: |
      Bin darshan vyakul adhikari
      Tumahin achhat dukh sahte bhari
    en: >-
      Without the sight of you I am deeply restless. Though you are there, I bear heavy sorrow.
  - hi: |
      नहिं मोहि ज्ञान बुद्धि है तन में।
      सब जानत हो अपने मन में ॥३७॥
    roman: |
      Nahin mohi gyan buddhi hai tan mein
      Sab jaanat ho apne man mein
    en: >-
      There is no knowledge or wisdom in me. You know it all in your heart.
  - hi: |
      रूप चतुर्भुज करके धारण।
      कष्ट मोर अब करहु निवारण ॥३८॥
    roman: |
      Roop chaturbhuj karke dharan
      Kasht mor ab karahu nivaran
    en: >-
      Take your four-armed form and put an end to my suffering now.
  - hi: |
      केहि प्रकार मैं करौं बड़ाई।
      ज्ञान बुद्धि मोहि नहिं अधिकाई ॥३९॥
    roman: |
      Kehi prakar main karaun badaai
      Gyan buddhi mohi nahin adhikaai
    en: >-
      How can I extol you? I have no great knowledge or wisdom.
  - hi: |
      रामदास अब कहै पुकारी।
      करो दूर तुम विपति हमारी ॥४०॥
    roman: |
      Ramdas ab kahai pukari
      Karo door tum vipati hamari
    en: >-
      Ramdas now cries out to you: drive our misfortunes far away.
  - heading: { hi: दोहा, roman: Doha, en: Doha }
    hi: |
      त्राहि त्राहि दुख हारिणी
      हरो बेगि सब त्रास।
      जयति जयति जय लक्ष्मी
      करो शत्रुन का नाश॥
    roman: |
      Trahi trahi dukh harini
      Haro begi sab traas
      Jayati jayati jai Lakshmi
      Karo shatrun ka naash
    en: >-
      Save me, save me, remover of sorrow; swiftly take away every fear. Victory, victory, victory
      to you, Lakshmi. Destroy my enemies.
  - hi: |
      रामदास धरि ध्यान नित
      विनय करत कर जोर।
      मातु लक्ष्मी दास पर
      करहु दया की कोर॥
    roman: |
      Ramdas dhari dhyan nit
      Vinay karat kar jor
      Matu Lakshmi daas par
      Karahu daya ki kor
    en: >-
      Ramdas meditates on you always and prays with folded hands: Mother Lakshmi, cast a glance of
      mercy on your servant.
